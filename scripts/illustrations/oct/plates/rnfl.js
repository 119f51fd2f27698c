export const RNFL_PLATES = [
  {
    id: 'plate-oct-normal-rnfl',
    defects: [],
    labels: [
      {
        text: 'Nerve fiber layer',
        description: 'The bright band between the two segmentation lines.',
        angle: 92,
        layerName: 'nerveFiber',
      },
      {
        text: 'Vessel shadow',
        description: 'The major vessels run with the thickest bundles.',
        angle: 277,
        layerName: 'pigmentEpithelium',
      },
      {text: 'Superior peak', description: 'The superotemporal arcuate bundle.', angle: 72},
      {text: 'Nasal trough', description: 'Thin, but within the green band (5th to 95th percentile).', angle: 183},
      {text: 'Inferior peak', description: 'The inferotemporal arcuate bundle, usually the thickest.', angle: 285},
    ],
  },
  {
    id: 'plate-oct-glaucomatous-rnfl',
    defects: [
      {span: [262, 326], axonLoss: 0.92},
      {span: [40, 125], axonLoss: 0.2},
    ],
    labels: [
      {
        text: 'Inferotemporal thinning',
        description: 'The bright band narrows where it should be thickest.',
        angle: 287,
        layerName: 'nerveFiber',
      },
      {
        text: 'Lost inferior peak',
        description: 'The profile falls into the red band, below the 1st percentile.',
        angle: 287,
      },
      {text: 'Remaining superior peak', description: 'Still within the green band: the loss is asymmetric.', angle: 72},
    ],
  },
];
