const TEXT_HOST_TYPES = ['Text', 'TextInput'];

const isControl = ({type, props}) => type === 'TextInput' || Boolean(props.accessible && props.onClick);

function listNodeFaults(node, isInsideAccessible) {
  const {type, props, children} = node;
  const name = `${type} "${props.accessibilityLabel ?? ''}"`;
  const {min = 0, max = 0, now = 0} = props.accessibilityValue ?? {};
  const strayTexts = TEXT_HOST_TYPES.includes(type)
    ? []
    : (children ?? []).filter((child) => typeof child === 'string');
  return [
    ...strayTexts.map((text) => `The string "${text}" is a child of ${type}, not of Text`),
    ![min, max, now].every(Number.isInteger) && `${name} has an accessibilityValue that is not an integer`,
    isInsideAccessible && isControl(node) && `${name} is inside an accessible view, which hides it from VoiceOver`,
  ].filter(Boolean);
}

/** Returns a description of each fault in a rendered tree (screen.toJSON()) that only a phone would show. */
export function listNativeRenderFaults(node, isInsideAccessible = false) {
  const elements = (node.children ?? []).filter((child) => typeof child !== 'string');
  return [
    ...listNodeFaults(node, isInsideAccessible),
    ...elements.flatMap((child) => listNativeRenderFaults(child, isInsideAccessible || node.props.accessible)),
  ];
}
