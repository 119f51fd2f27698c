export const STATUS_TONES = {positive: 'warning', negative: 'success', unknown: 'neutral'};
