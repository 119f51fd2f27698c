export const NORMAL_PLATE = {
  id: 'plate-oct-normal',
  base: {tilt: -0.006, bruchDepth: 0.68},
  lesions: [],
  layerLabels: [
    {
      text: 'Foveal pit',
      description: 'The inner layers are displaced, leaving only photoreceptors.',
      layerName: 'nerveFiber',
      x: 0,
    },
    {
      text: 'Nerve fiber layer',
      description: 'Bright, and thickest on the nasal side, toward the disc.',
      layerName: 'nerveFiber',
      x: 2.4,
    },
    {
      text: 'Ganglion cell layer',
      description: 'Dark, and thickest on the rim of the pit.',
      layerName: 'ganglionCell',
      x: 1,
    },
    {
      text: 'Inner plexiform layer',
      description: 'A gray band of synapses below the ganglion cells.',
      layerName: 'innerPlexiform',
      x: -1,
    },
    {
      text: 'Inner nuclear layer',
      description: 'A dark band of bipolar, amacrine and Müller cell bodies.',
      layerName: 'innerNuclear',
      x: -1.65,
    },
    {
      text: 'Outer plexiform layer',
      description: 'A thin gray band of photoreceptor synapses.',
      layerName: 'outerPlexiform',
      x: 1.7,
    },
    {
      text: 'Outer nuclear layer',
      description: 'The widest dark band: the photoreceptor nuclei.',
      layerName: 'outerNuclear',
      x: -2.3,
    },
    {
      text: 'External limiting membrane',
      description: 'The faint first line of the outer retina.',
      layerName: 'externalLimitingMembrane',
      x: -0.55,
    },
    {
      text: 'Ellipsoid zone',
      description: 'A bright, unbroken line shows healthy photoreceptors.',
      layerName: 'ellipsoidZone',
      x: 0.6,
    },
    {
      text: 'RPE and Bruch membrane',
      description: 'The outermost bright band, flat and continuous.',
      layerName: 'pigmentEpithelium',
      x: -1.45,
    },
    {text: 'Choroid', description: 'Dark vessel lumens in brighter stroma.', layerName: 'choroid', x: 0, fraction: 0.6},
  ],
};
