import {RiskScale} from '../figures/RiskScale';

const RISK_COLORS = {low: 'chartNormal', moderate: 'chartWarning', high: 'chartSevere'};

/** Returns a RiskScale with a band for each class of `colorsByClass`, between consecutive `bounds`. */
export function createClassScale({t, value, activeClass, bounds, colorsByClass = RISK_COLORS}) {
  const classNames = Object.keys(colorsByClass);
  const bands = classNames.map((className, index) => {
    const range = {from: bounds[index], to: bounds[index + 1]};
    return {
      ...range,
      label: t(`classes.${className}`),
      rangeLabel: t(`classRanges.${className}`, range),
      color: colorsByClass[className],
    };
  });
  return <RiskScale bands={bands} activeIndex={classNames.indexOf(activeClass)} value={value} />;
}
