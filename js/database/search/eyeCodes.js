import escapeRegExp from 'lodash/escapeRegExp';
import mapValues from 'lodash/mapValues';

// Code prefixes that concern eye care: the eye chapters, then diabetes, infections, neoplasms, congenital anomalies,
// injuries, implant complications, encounters, and related systemic conditions.
const EYE_CODE_PREFIXES = {
  icd10: `H0 H1 H2 H3 H4 H5 E08.3 E09.3 E10.3 E11.3 E13.3
    A18.5 A51.43 A52.71 A54.3 A71 A74.0 B00.5 B02.3 B30 B46.1 B58.0 B60.12 B60.13 B88.01 L03.213 P39.1
    C43.1 C4A.1 C44.1 C69 D03.1 D04.1 D09.2 D22.1 D23.1 D31 Q10 Q11 Q12 Q13 Q14 Q15
    S00.1 S00.2 S01.1 S02.12 S02.3 S02.83 S02.84 S02.85 S04.0 S04.1 S04.2 S04.4 S05 T15 T26 T85.2 T85.3 T86.84
    Z01.0 Z13.5 Z44.2 Z46.0 Z83.51 Z90.01 Z94.7 Z96.1 Z97.0 Z97.3 Z98.4 Z98.83
    D86.83 E05.00 G24.5 G36.0 G43.1 G43.B G45.3 G51.0 G70.0 G90.2 G93.2 L12.1 L51.1 M31.5 M31.6 M35.01 M35.2
    Z79.4 Z79.84 Z79.899`.split(/\s+/),
  icd9: `36 37 249.5 250.5 017.3 053.2 054.4 076 077 098.4 115.02 115.12 115.92 130.1 130.2 771.6
    172.1 173.1 190 216.1 224 232.1 234.0 743 802.6 802.7 870 871 918 921 930 940 950 951.0 951.1 951.3 996.51 996.53
    V19.0 V19.1 V41.0 V41.1 V42.5 V43.0 V43.1 V45.6 V52.2 V53.1 V72.0 V80.1 V80.2
    242.00 333.81 348.2 446.5 710.2 V58.67 V58.69`.split(/\s+/),
};

const EYE_CODE_PATTERNS = mapValues(
  EYE_CODE_PREFIXES,
  (prefixes) => new RegExp(`^(${prefixes.map(escapeRegExp).join('|')})`),
);

export function isEyeCode({system, code}) {
  return EYE_CODE_PATTERNS[system].test(code);
}
