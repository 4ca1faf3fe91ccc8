import MenuCard from '../components/MenuCard.js';
import Page from '../components/Page.js';
import ScrollPage from '../components/ScrollPage.js';
import { counted } from '../components/wording.js';
import { useCorpus, useLoaded } from '../corpus/hooks.js';

const CollectionsPage = ({ navigation }) => {
  const collections = useLoaded(useCorpus().getCollections);
  return (
    <Page title="Collections">
      <ScrollPage>
        {collections?.map(({ id, title, description, entryIds }) => (
          <MenuCard
            key={id}
            title={title}
            count={counted(entryIds.length, 'word')}
            description={description}
            onPress={() => navigation.navigate('Collection', { id })}
          />
        ))}
      </ScrollPage>
    </Page>
  );
};

export default CollectionsPage;
