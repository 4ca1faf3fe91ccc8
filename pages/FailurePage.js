import { StyleSheet, View } from 'react-native';
import Button from '../components/Button.js';
import Notice from '../components/Notice.js';
import { ContentError, OpenElsewhereError } from '../corpus/errors.js';
import { useTheme } from '../theme/ThemeProvider.js';

const noticeFor = (error, onRetry) => {
  if (error instanceof ContentError)
    return <Notice title="Content could not be loaded — reinstall the app" />;
  const isOpenElsewhere = error instanceof OpenElsewhereError;
  return (
    <Notice
      title={isOpenElsewhere ? 'The app is open in another tab' : 'Something went wrong'}
      text={
        isOpenElsewhere
          ? 'Close that tab, then try again here.'
          : `Your bookmarks and your place are safe. (${error.message})`
      }
    >
      <Button title="Try again" onPress={onRetry} />
    </Notice>
  );
};

const FailurePage = ({ error, onRetry }) => {
  const colors = useTheme();
  return <View style={[styles.page, { backgroundColor: colors.backdrop }]}>{noticeFor(error, onRetry)}</View>;
};

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});

export default FailurePage;
