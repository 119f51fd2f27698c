import {Text} from '../../../components/Text';

/** A label inside a figure. It scales less than other text, because the result's rows repeat its content. */
export function FigureText({isEmphasized, ...props}) {
  return (
    <Text
      variant="caption"
      weight={isEmphasized ? 'semibold' : undefined}
      color={isEmphasized ? 'text' : 'muted'}
      align="center"
      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}
