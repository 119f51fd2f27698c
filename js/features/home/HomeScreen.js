import {StyleSheet} from 'react-native';
import {Screen, ScrollContent} from '../../components/Screen';
import {PlateOfTheDay} from '../atlas/PlateOfTheDay';
import {HeadlinesSection} from '../feeds/HeadlinesSection';
import {BookmarkSection} from './BookmarkSection';
import {HomeHeader} from './HomeHeader';
import {HomeShortcuts} from './HomeShortcuts';
import {RecentSection} from './RecentSection';

export function HomeScreen() {
  return (
    <Screen hasDarkHeader>
      <HomeHeader />
      <ScrollContent contentStyle={styles.content}>
        <HomeShortcuts />
        <RecentSection />
        <BookmarkSection />
        <PlateOfTheDay />
        <HeadlinesSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {paddingTop: 14}});
