import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/Card';
import {HeroCard} from '../../components/HeroCard';
import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {useServices} from '../../services/ServicesContext';

const PROVENANCE_TOPICS = [
  {key: 'articles', icon: 'text-box-outline', tone: 'primary'},
  {key: 'pictures', icon: 'image-multiple-outline', tone: 'violet'},
  {key: 'calculators', icon: 'calculator-variant-outline', tone: 'success'},
  {key: 'codes', icon: 'pound', tone: 'info'},
];
const PRIVACY_TOPICS = [
  {key: 'device', icon: 'cellphone-lock', tone: 'primary'},
  {key: 'server', icon: 'cloud-lock-outline', tone: 'info'},
];

function TopicList({topics}) {
  const {t} = useTranslation();
  return (
    <CardList>
      {topics.map(({key, icon, tone}) => (
        <ListRow key={key} icon={icon} tone={tone} title={t(`me.about.topics.${key}.title`)}>
          <Text variant="secondary" color="muted">
            {t(`me.about.topics.${key}.text`)}
          </Text>
        </ListRow>
      ))}
    </CardList>
  );
}

export function AboutScreen({navigation}) {
  const {t} = useTranslation();
  const {appVersion} = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('me.about.title')} />
      <ScrollContent>
        <HeroCard>
          <Logo size={48} />
          <Text variant="largeTitle" color="onBrand">
            {t('common.appName')}
          </Text>
          <Text color="onBrand">{t('me.about.tagline')}</Text>
          <Text variant="secondary" color="onBrandMuted" selectable>
            {t('me.about.version', {appVersion})}
          </Text>
        </HeroCard>
        <Notice tone="warning" message={t('me.about.disclaimer')} />
        <GroupLabel title={t('me.about.provenance')} />
        <TopicList topics={PROVENANCE_TOPICS} />
        <GroupLabel title={t('me.about.privacy')} />
        <TopicList topics={PRIVACY_TOPICS} />
        <CardList>
          <ListRow
            icon="scale-balance"
            tone="neutral"
            title={t('me.about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </CardList>
      </ScrollContent>
    </Screen>
  );
}
