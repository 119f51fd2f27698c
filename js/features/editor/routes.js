import {ContributionFormScreen} from '../contributions/ContributionFormScreen';
import {ContributionsScreen} from '../contributions/ContributionsScreen';
import {ActivityScreen} from './ActivityScreen';
import {ConsoleScreen} from './ConsoleScreen';
import {FeedFormScreen} from './feeds/FeedFormScreen';
import {FeedListScreen} from './feeds/FeedListScreen';
import {ItemEditorScreen} from './items/ItemEditorScreen';
import {ItemsScreen} from './items/ItemsScreen';
import {ItemStatusScreen} from './items/ItemStatusScreen';
import {MediaFormScreen} from './media/MediaFormScreen';
import {MediaListScreen} from './media/MediaListScreen';
import {DirectoryApprovalsScreen} from './moderation/DirectoryApprovalsScreen';
import {ReportQueueScreen} from './moderation/ReportQueueScreen';
import {SuspensionsScreen} from './moderation/SuspensionsScreen';
import {ContributionReviewScreen} from './review/ContributionReviewScreen';
import {FeedbackInboxScreen} from './review/FeedbackInboxScreen';
import {ReviewQueueScreen} from './review/ReviewQueueScreen';
import {RuleTableScreen} from './ruleTables/RuleTableScreen';
import {RuleTablesScreen} from './ruleTables/RuleTablesScreen';

// Two forms of one item would overwrite each other's draft, so navigating returns to the one that is open.
const getItemId = ({params}) => params?.itemId;

export const editorRoutes = [
  {name: 'Contributions', component: ContributionsScreen, path: 'contributions', tab: 'Me'},
  {name: 'ContributionForm', component: ContributionFormScreen, path: 'suggest/:itemId?', getId: getItemId},
  {name: 'EditorConsole', component: ConsoleScreen, path: 'editor', tab: 'Me'},
  {name: 'ReviewQueue', component: ReviewQueueScreen},
  {name: 'ContributionReview', component: ContributionReviewScreen},
  {name: 'FeedbackInbox', component: FeedbackInboxScreen},
  {name: 'ReportQueue', component: ReportQueueScreen},
  {name: 'Suspensions', component: SuspensionsScreen},
  {name: 'DirectoryApprovals', component: DirectoryApprovalsScreen},
  {name: 'EditorItems', component: ItemsScreen},
  {name: 'ItemEditor', component: ItemEditorScreen, path: 'edit/:itemId', getId: getItemId},
  {name: 'ItemStatus', component: ItemStatusScreen},
  {name: 'RuleTables', component: RuleTablesScreen},
  {name: 'RuleTable', component: RuleTableScreen},
  {name: 'EditorMedia', component: MediaListScreen},
  {name: 'MediaForm', component: MediaFormScreen},
  {name: 'EditorFeeds', component: FeedListScreen},
  {name: 'FeedForm', component: FeedFormScreen},
  {name: 'EditorActivity', component: ActivityScreen},
];
