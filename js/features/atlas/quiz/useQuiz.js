import {useState} from 'react';
import union from 'lodash/union';
import without from 'lodash/without';
import {useSetting} from '../../../state/settingsStore';
import {createQuiz} from './createQuiz';

const NO_IDS = [];

/** The state of a quiz on plates. `index` equals the question count once it is finished. */
export function useQuiz(plates, allPlates) {
  const [missedIds, setMissedIds] = useSetting('missedPlateIds', NO_IDS);
  const createState = () => ({questions: createQuiz({plates, allPlates, missedIds}), answerIds: [], index: 0});
  const [state, setState] = useState(createState);

  function answerQuestion(answerId) {
    const plateId = state.questions[state.index].plate.id;
    setMissedIds((ids) => (answerId === plateId ? without(ids, plateId) : union(ids, [plateId])));
    setState({...state, answerIds: [...state.answerIds, answerId]});
  }

  return {
    ...state,
    answerQuestion,
    showNextQuestion: () => setState({...state, index: state.index + 1}),
    restartQuiz: () => setState(createState()),
  };
}
