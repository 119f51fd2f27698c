import {lightTheme} from '../../../theme';

/** A test is black on white whatever the app's theme, because its contrast is part of the measurement. */
export const testTheme = {...lightTheme, colors: {...lightTheme.colors, background: '#FFFFFF', stimulus: '#000000'}};
