import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {BottomBar} from '../../../components/Screen';
import {MergeSheet} from '../diff/MergeSheet';

/** Replaces the PublishBar while the draft is based on an older version. Its props are those of a MergeSheet. */
export function MergeBar({versions, onMerge}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {version} = versions.published;
  return (
    <BottomBar>
      <Notice tone="warning" message={t('editor.merge.notice', {version})} />
      <Button icon="source-merge" label={t('editor.merge.open')} onPress={() => setIsOpen(true)} />
      {isOpen && <MergeSheet key={version} versions={versions} onMerge={onMerge} onClose={() => setIsOpen(false)} />}
    </BottomBar>
  );
}
