import {ThemeProvider} from 'react-native-paper';
import {Screen} from '../../../components/Screen';
import {TestRunner} from './TestRunner';
import {testTheme} from './testTheme';

export function TestRunScreen({route, navigation}) {
  const {testName, settings} = route.params;
  return (
    <ThemeProvider theme={testTheme}>
      <Screen>
        <TestRunner
          testName={testName}
          settings={settings}
          onSaved={(entry) => navigation.replace('VisionTestResult', {entryId: entry.id})}
          onClose={() => navigation.goBack()}
        />
      </Screen>
    </ThemeProvider>
  );
}
