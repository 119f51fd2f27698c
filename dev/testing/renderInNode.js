import {act} from 'react';
import {create} from 'react-test-renderer';

Object.assign(global, {IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true});

/** Renders an element that needs nothing from React Native, and resolves to its test renderer. */
export function renderInNode(element) {
  return act(async () => create(element));
}
