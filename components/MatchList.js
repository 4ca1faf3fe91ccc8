import { useMemo } from 'react';
import GroupHeading from './GroupHeading.js';
import MatchRow from './MatchRow.js';
import RowList from './RowList.js';
import { usePages } from './usePages.js';

const isHeading = (item) => typeof item === 'string';
const keyOf = (item) => item.verseId ?? item;
const renderItem = ({ item }) =>
  isHeading(item) ? <GroupHeading>{item}</GroupHeading> : <MatchRow match={item} />;

/** Matches in reading order, each run of them under the heading that `headingOf` gives. */
const MatchList = ({ loadPage, total, headingOf, header }) => {
  const { items: matches, loadMore } = usePages(loadPage, total);
  const items = useMemo(
    () =>
      (matches ?? []).flatMap((match, at) =>
        at > 0 && headingOf(match) === headingOf(matches[at - 1]) ? [match] : [headingOf(match), match],
      ),
    [matches, headingOf],
  );
  return (
    <RowList
      data={items}
      keyExtractor={keyOf}
      getItemType={isHeading}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
    />
  );
};

export default MatchList;
