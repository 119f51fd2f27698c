adie-tonic-pupil:
  frequency: uncommon
  usualCourse: [unilateral, sudden, days, gradual]
  possibleCourse: [bilateral]
  hallmark: [light-near-dissociation, large-pupil]
  typical: [near-blur, young-adult]
  occasional: [photophobia, glare]

amaurosis-fugax:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [transient-vision-loss]
  typical: [vascular-risk, over-50, curtain, normal-fundus, embolus]
  occasional: [recurrent, neurologic-deficit]

cavernous-sinus-syndrome:
  frequency: rare
  usualCourse: [unilateral, days, gradual]
  possibleCourse: [bilateral, sudden]
  hallmark: [multiple-palsies]
  typical: [facial-numbness, diplopia, ptosis, headache, pain]
  occasional:
    [
      proptosis,
      chemosis,
      fever,
      small-pupil,
      large-pupil,
      limited-abduction,
      sinusitis,
      cancer,
      lid-swelling,
      horizontal-diplopia,
      vertical-diplopia,
      limited-adduction,
      limited-upgaze,
      severe-pain,
    ]

chiasmal-compression-and-pituitary-apoplexy:
  frequency: uncommon
  usualCourse: [bilateral, sudden, gradual]
  possibleCourse: [unilateral]
  hallmark: [bitemporal-defect]
  typical: [headache, blurred-vision, disc-pallor, color-loss]
  occasional:
    [
      diplopia,
      multiple-palsies,
      nausea,
      rapd,
      severe-vision-loss,
      ptosis,
      normal-fundus,
      horizontal-diplopia,
      vertical-diplopia,
      limited-abduction,
      limited-adduction,
      limited-upgaze,
    ]

facial-nerve-palsy:
  frequency: common
  usualCourse: [unilateral, sudden, days]
  hallmark: [facial-weakness, lagophthalmos]
  typical: [tearing, punctate-staining, everted-lid]
  occasional: [dryness, gritty, red-eye, hearing-loss]

fourth-nerve-palsy:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  possibleCourse: [bilateral, gradual]
  hallmark: [vertical-diplopia, hypertropia, diplopia]
  typical: [head-posture, head-trauma]
  occasional: [vascular-risk, diabetes, over-50]

giant-cell-arteritis:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  possibleCourse: [bilateral, days]
  hallmark: [jaw-claudication, chalky-disc, scalp-tenderness, high-esr, over-50]
  typical: [headache, severe-vision-loss, rapd, polymyalgia, transient-vision-loss]
  occasional:
    [
      diplopia,
      cotton-wool-spots,
      cherry-red-spot,
      fever,
      altitudinal-defect,
      normal-fundus,
      horizontal-diplopia,
      vertical-diplopia,
    ]

homonymous-hemianopia:
  frequency: uncommon
  usualCourse: [bilateral, sudden]
  possibleCourse: [gradual]
  hallmark: [homonymous-defect]
  typical: [neurologic-deficit, vascular-risk, normal-fundus, over-50]
  occasional: [headache, blurred-vision, head-trauma]

idiopathic-intracranial-hypertension:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [days]
  hallmark: [disc-swelling, obesity]
  typical: [pulsatile-tinnitus, headache, transient-vision-loss, large-blind-spot, young-adult]
  occasional: [horizontal-diplopia, limited-abduction, constricted-field, nausea, blurred-vision, severe-vision-loss]

internuclear-ophthalmoplegia:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, sudden, days]
  hallmark: [limited-adduction]
  typical: [nystagmus, horizontal-diplopia, multiple-sclerosis]
  occasional: [exodeviation, vascular-risk, neurologic-deficit, hypertropia, young-adult]

leber-hereditary-optic-neuropathy:
  frequency: rare
  usualCourse: [unilateral, bilateral, days, gradual]
  hallmark: [central-scotoma]
  typical: [young-adult, family-history, severe-vision-loss, color-loss]
  occasional: [disc-swelling, disc-pallor, retinal-telangiectasia, normal-fundus]

migraine-with-aura:
  frequency: common
  usualCourse: [bilateral, sudden]
  hallmark: [zigzag-lights]
  typical: [headache, transient-vision-loss, recurrent, normal-fundus]
  occasional: [nausea, photophobia, young-adult, homonymous-defect, family-history]

myasthenia-gravis:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, gradual]
  possibleCourse: [days]
  hallmark: [fatigable-ptosis, worse-late-in-day, diplopia]
  typical: [limited-movement]
  occasional:
    [
      vertical-diplopia,
      horizontal-diplopia,
      facial-weakness,
      thyroid-disease,
      limited-adduction,
      limited-upgaze,
      limited-abduction,
      neurologic-deficit,
    ]

nonarteritic-anterior-ischemic-optic-neuropathy:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  possibleCourse: [days]
  hallmark: [altitudinal-defect, crowded-disc, disc-swelling]
  typical: [rapd, blurred-vision, vascular-risk, over-50, disc-hemorrhage, sleep-apnea]
  occasional: [diabetes, color-loss, severe-vision-loss, arcuate-defect, disc-pallor]

nystagmus:
  frequency: uncommon
  usualCourse: [bilateral, sudden, gradual]
  possibleCourse: [days]
  hallmark: [nystagmus]
  typical: [head-posture, blurred-vision]
  occasional: [child, neurologic-deficit, multiple-sclerosis, transillumination, nausea]

optic-disc-drusen:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [lumpy-disc]
  occasional: [large-blind-spot, arcuate-defect, transient-vision-loss, disc-hemorrhage, family-history]

optic-neuritis:
  frequency: uncommon
  usualCourse: [unilateral, days]
  possibleCourse: [bilateral, sudden]
  hallmark: [movement-pain, rapd]
  typical: [color-loss, central-scotoma, blurred-vision, young-adult, multiple-sclerosis, normal-fundus]
  occasional: [disc-swelling, severe-vision-loss, flashes, altitudinal-defect, disc-pallor]

papilledema:
  frequency: uncommon
  usualCourse: [bilateral, days, gradual]
  possibleCourse: [sudden]
  hallmark: [disc-swelling]
  typical: [headache, nausea, transient-vision-loss, large-blind-spot]
  occasional:
    [
      pulsatile-tinnitus,
      horizontal-diplopia,
      limited-abduction,
      disc-hemorrhage,
      neurologic-deficit,
      blurred-vision,
      cancer,
      fever,
      neck-pain,
      constricted-field,
      obesity,
      severe-vision-loss,
    ]

sixth-nerve-palsy:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  possibleCourse: [bilateral, days]
  hallmark: [limited-abduction, horizontal-diplopia, diplopia]
  typical: [esodeviation, vascular-risk, diabetes]
  occasional: [head-posture, head-trauma, headache, over-50, disc-swelling]

third-nerve-palsy:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  possibleCourse: [days]
  hallmark: [down-and-out, diplopia]
  typical: [ptosis, large-pupil, limited-adduction, limited-upgaze, exodeviation, headache]
  occasional:
    [
      pain,
      diabetes,
      vascular-risk,
      vertical-diplopia,
      horizontal-diplopia,
      head-trauma,
      over-50,
      mid-dilated-pupil,
      severe-pain,
    ]

toxic-and-nutritional-optic-neuropathy:
  frequency: rare
  usualCourse: [bilateral, gradual]
  possibleCourse: [days]
  hallmark: [toxin-or-malnutrition]
  typical: [central-scotoma, color-loss, blurred-vision, disc-pallor]
  occasional: [normal-fundus, severe-vision-loss, bitemporal-defect]

horner-syndrome:
  frequency: uncommon
  usualCourse: [unilateral, sudden, days, gradual]
  hallmark: [small-pupil, dilation-lag, ptosis]
  typical: [neck-pain]
  occasional:
    [headache, heterochromia, neurologic-deficit, cancer, lung-disease, pulsatile-tinnitus, transient-vision-loss, pain]
