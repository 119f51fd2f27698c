import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {CardList} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollContent} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {AccountCard} from '../account/AccountCard';
import {useAccount} from '../account/accountStore';
import {DeleteAccountRow} from '../account/DeleteAccountRow';
import {SignOutRow} from '../account/SignOutRow';
import {SyncStatusCard} from '../sync/SyncStatusCard';
import {ME_SECTIONS} from './meSections';
import {APPEARANCES, useAppearance} from './useAppearance';

function LinkSection({section}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const rows = section.rows.filter(({requires}) => !requires || account[requires]);
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <GroupLabel title={t(section.titleKey)} />
      <CardList>
        {rows.map(({route, params, icon, tone, titleKey, hintKey}) => (
          <ListRow
            key={titleKey}
            icon={icon}
            tone={tone}
            title={t(titleKey)}
            subtitle={hintKey && t(hintKey)}
            onPress={() => navigation.navigate(route, params)}
          />
        ))}
      </CardList>
    </>
  );
}

export function MeScreen() {
  const {t} = useTranslation();
  const {user, isSignedIn} = useAccount();
  const [appearance, setAppearance] = useAppearance();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Me')} />
      <ScrollContent>
        <AccountCard />
        <SyncStatusCard />
        {ME_SECTIONS.map((section) => (
          <LinkSection key={section.titleKey} section={section} />
        ))}
        <GroupLabel title={t('me.appearance.title')} />
        <SegmentedControl
          label={t('me.appearance.title')}
          options={APPEARANCES.map((value) => ({value, label: t(`me.appearance.${value}`)}))}
          value={appearance}
          onChange={setAppearance}
        />
        {user && (
          <>
            <GroupLabel title={t('me.account')} />
            <CardList>
              <SignOutRow />
              {isSignedIn && <DeleteAccountRow />}
            </CardList>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
