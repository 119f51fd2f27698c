import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeypad} from '../../calculators/keypad/KeypadContext';
import {CardAction} from '../form/CardAction';
import {StopwatchSheet} from './StopwatchSheet';

export function StopwatchAction() {
  const {t} = useTranslation();
  const {closeKeypad} = useKeypad();
  const [isVisible, setIsVisible] = useState(false);

  function openStopwatch() {
    closeKeypad();
    setIsVisible(true);
  }

  return (
    <>
      <CardAction icon="timer-outline" label={t('dryEye.stopwatch.open')} onPress={openStopwatch} />
      {isVisible && <StopwatchSheet onClose={() => setIsVisible(false)} />}
    </>
  );
}
