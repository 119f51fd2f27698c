import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardList} from '../../components/Card';
import {EntryRow} from '../../components/EntryRow';
import {Grid} from '../../components/Grid';
import {LINK_TILE_MIN_WIDTH, LinkTile} from '../../components/LinkTile';
import {QueryView} from '../../components/QueryView';
import {ContentColumn, Screen, ScrollContent} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {GroupLabel} from '../../components/SectionTitle';
import {ListSkeleton, SkeletonBlock} from '../../components/Skeleton';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {CALCULATOR_CATEGORY_TONES, spacing} from '../../theme';
import {DryEyeHeroCard} from '../dryEye/DryEyeHeroCard';
import {SearchButton} from '../search/SearchButton';
import {listCalculatorEntries} from './toolRepository';

// The one ocular surface calculator is the card at the top.
const LISTED_CATEGORIES = Object.keys(CALCULATOR_CATEGORY_TONES).filter((category) => category !== 'ocularSurface');

function groupByCategory(calculators) {
  return LISTED_CATEGORIES.map((category) => ({
    category,
    entries: calculators.filter(({details}) => details.category === category),
  })).filter(({entries}) => entries.length > 0);
}

function ToolsSkeleton() {
  return (
    <>
      <ContentColumn style={styles.skeletonCards}>
        <SkeletonBlock height={142} />
        <SkeletonBlock height={62} />
      </ContentColumn>
      <ListSkeleton />
    </>
  );
}

export function ToolsScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Tools')}>
        <SearchButton />
      </TabHeader>
      <QueryView query={useReferenceQuery(['calculatorEntries'], listCalculatorEntries)} skeleton={<ToolsSkeleton />}>
        {(calculators) => (
          <ScrollContent>
            <DryEyeHeroCard />
            <Grid minCellWidth={LINK_TILE_MIN_WIDTH} maxColumnCount={2}>
              <LinkTile
                icon="camera-iris"
                tone="info"
                title={t('tools.camera.title')}
                subtitle={t('tools.camera.subtitle')}
                onPress={() => navigation.navigate('Camera')}
              />
              <LinkTile
                icon="eye-check-outline"
                tone="violet"
                title={t('tools.testing.title')}
                subtitle={t('tools.testing.subtitle')}
                onPress={() => navigation.navigate('VisionTests')}
              />
            </Grid>
            {groupByCategory(calculators).map(({category, entries}) => (
              <Fragment key={category}>
                <GroupLabel title={t(`tools.categories.${category}`)} />
                <CardList>
                  {entries.map((entry) => (
                    <EntryRow key={entry.targetId} entry={entry} />
                  ))}
                </CardList>
              </Fragment>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({skeletonCards: {paddingVertical: spacing.xs}});
