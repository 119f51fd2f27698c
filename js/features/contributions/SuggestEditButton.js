import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useAccount} from '../account/accountStore';

/** The header action of a content item. An editor chooses between a suggestion and the content editor. */
export function SuggestEditButton({item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isEditor} = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openForm(routeName) {
    setIsSheetOpen(false);
    navigation.navigate(routeName, {itemId: item.id});
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('editor.contributions.suggestEdit')}
        onPress={() => (isEditor ? setIsSheetOpen(true) : openForm('ContributionForm'))}
      />
      <Sheet title={item.title} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <CardList>
          <ListRow
            icon="book-edit-outline"
            title={t('editor.contributions.editDirectly')}
            subtitle={t('editor.contributions.editDirectlyHint')}
            onPress={() => openForm('ItemEditor')}
          />
          <ListRow
            icon="file-send-outline"
            tone="violet"
            title={t('editor.contributions.suggestEdit')}
            subtitle={t('editor.contributions.suggestEditHint')}
            onPress={() => openForm('ContributionForm')}
          />
        </CardList>
      </Sheet>
    </>
  );
}
