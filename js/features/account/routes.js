import {AboutScreen} from '../me/AboutScreen';
import {FeedbackScreen} from '../me/FeedbackScreen';
import {LicensesScreen} from '../me/LicensesScreen';
import {StorageScreen} from '../me/StorageScreen';
import {OutboxScreen} from '../outbox/OutboxScreen';
import {ProfileScreen} from './ProfileScreen';
import {SignInScreen} from './SignInScreen';

export const accountRoutes = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'Profile', component: ProfileScreen, path: 'profile'},
  {name: 'Feedback', component: FeedbackScreen, path: 'feedback'},
  {name: 'Outbox', component: OutboxScreen, path: 'outbox', tab: 'Me'},
  {name: 'Storage', component: StorageScreen, path: 'storage', tab: 'Me'},
  {name: 'About', component: AboutScreen, path: 'about', tab: 'Me'},
  {name: 'Licenses', component: LicensesScreen, path: 'licenses', tab: 'Me'},
];
