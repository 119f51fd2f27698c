// The app's icon font is too large to embed in each article. These outlines are on a 24-unit grid.
const ICON_PATHS = {
  alert: 'M12 4 21.5 20h-19ZM12 10.5v3.5M12 17v.01',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 7.5V12l3.5 2',
  expand: 'M14 4h6v6M20 4l-6 6M10 20H4v-6M4 20l6-6',
};

export const renderIcon = (name) =>
  `<svg class="icon" aria-hidden="true" viewBox="0 0 24 24"><path d="${ICON_PATHS[name]}"/></svg>`;
