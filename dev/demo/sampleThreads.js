const SAMPLE_MEMBERS = {
  optometrist: {displayName: 'Sample Optometrist', profession: 'optometrist'},
  surgeon: {displayName: 'Sample Surgeon', profession: 'ophthalmologist'},
  resident: {displayName: 'Sample Resident', profession: 'resident'},
};

/** `author` is a key of SAMPLE_MEMBERS, and `plateId` an atlas illustration. Indexes become identifiers: only append. */
const SAMPLE_THREADS = [
  {
    forumId: 'general',
    title: 'Sample: about these threads',
    isLocked: true,
    posts: [
      {
        author: 'surgeon',
        body: 'Threads marked “Sample” exist only on a development server. They are model-written, and describe no real member or patient.',
      },
    ],
  },
  {
    forumId: 'cornea',
    title: 'Sample: dendrite or pseudodendrite?',
    posts: [
      {
        author: 'resident',
        body: 'This illustration is from the atlas. What tells you at the slit lamp that it is herpes simplex and not zoster?',
        plateId: 'plate-dendrite',
      },
      {
        author: 'surgeon',
        body: 'The terminal bulbs, and a true ulcer whose bed takes up fluorescein. Zoster lesions are raised, with tapered ends.',
      },
    ],
  },
  {
    forumId: 'cornea',
    title: 'Sample: in what order do you run dry eye tests?',
    posts: [
      {
        author: 'optometrist',
        body: 'I start with the questionnaire and noninvasive breakup time, and stain last. Where do you fit in gland expression?',
      },
    ],
  },
  {
    forumId: 'cornea',
    title: 'Sample: when do you refer a pterygium for surgery?',
    isFollowed: true,
    posts: [
      {
        author: 'optometrist',
        body: 'Say it looks like this atlas illustration, with 1.25 D of new cylinder. Watch or refer?',
        plateId: 'plate-pterygium',
      },
      {author: 'surgeon', body: 'Induced astigmatism that blurs vision is enough for me.'},
      {author: 'resident', body: 'Would you get topography first?'},
    ],
  },
  {
    forumId: 'glaucoma',
    title: 'Sample: disc hemorrhage with pressure at target',
    isFollowed: true,
    posts: [
      {
        author: 'resident',
        body: 'How would a hemorrhage like the one in this atlas illustration change your follow-up?',
        plateId: 'plate-disc-hemorrhage',
      },
      {
        author: 'surgeon',
        body: 'It is a risk factor for progression. I repeat the field and OCT sooner, and ask about adherence.',
      },
    ],
  },
  {
    forumId: 'students',
    title: 'Sample: tips for learning indirect ophthalmoscopy',
    posts: [
      {author: 'resident', body: 'I lose the image whenever I move toward the periphery. What helped you?'},
      {author: 'optometrist', body: 'Move your head and the lens as one, pivoting around the pupil.'},
    ],
  },
];

module.exports = {SAMPLE_MEMBERS, SAMPLE_THREADS};
