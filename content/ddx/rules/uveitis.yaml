acute-retinal-necrosis:
  frequency: rare
  usualCourse: [unilateral, days]
  possibleCourse: [bilateral]
  hallmark: [peripheral-necrosis]
  typical: [vitreous-cells, sheathing, cells, floaters, blurred-vision, pain]
  occasional:
    [
      red-eye,
      granulomatous-signs,
      high-iop,
      disc-swelling,
      detached-retina,
      photophobia,
      retinal-hemorrhages,
      severe-pain,
      severe-vision-loss,
      ciliary-flush,
    ]

anterior-uveitis:
  frequency: common
  usualCourse: [unilateral, days]
  possibleCourse: [bilateral, sudden]
  hallmark: [cells, red-eye]
  typical: [keratic-precipitates, ciliary-flush, photophobia, posterior-synechiae, pain, spondyloarthritis, recurrent]
  occasional:
    [
      small-pupil,
      blurred-vision,
      hypopyon,
      tearing,
      low-iop,
      high-iop,
      granulomatous-signs,
      blunt-trauma,
      young-adult,
      heterochromia,
      severe-pain,
    ]

behcet-disease:
  frequency: rare
  usualCourse: [bilateral, days]
  possibleCourse: [unilateral, sudden]
  hallmark: [mucosal-ulcers]
  typical: [hypopyon, sheathing, retinitis, vitreous-cells, recurrent, blurred-vision, young-adult]
  occasional: [floaters, pain, red-eye, skin-rash, macular-edema, photophobia, retinal-hemorrhages, severe-vision-loss]

cytomegalovirus-retinitis:
  frequency: rare
  usualCourse: [unilateral, bilateral, days, gradual]
  hallmark: [hemorrhagic-retinitis, immunosuppression]
  typical: [floaters, blurred-vision, retinal-hemorrhages, sheathing]
  occasional: [flashes, detached-retina, curtain]

endophthalmitis:
  frequency: uncommon
  usualCourse: [unilateral, sudden, days]
  hallmark: [hypopyon, vitreous-cells, recent-surgery]
  typical: [pain, severe-vision-loss, red-eye, poor-red-reflex]
  occasional:
    [
      severe-pain,
      lid-swelling,
      corneal-edema,
      chemosis,
      floaters,
      glaucoma-surgery,
      sharp-trauma,
      fever,
      immunosuppression,
      photophobia,
      rapd,
      purulent-discharge,
      retinitis,
      ciliary-flush,
    ]

intermediate-uveitis:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [snowballs]
  typical: [vitreous-cells, floaters, blurred-vision, macular-edema, young-adult]
  occasional: [sheathing, multiple-sclerosis, child, cells]

juvenile-idiopathic-arthritis-uveitis:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [juvenile-arthritis]
  typical: [cells, child, posterior-synechiae, calcium-band]
  occasional: [lens-opacity, high-iop, blurred-vision, keratic-precipitates]

ocular-sarcoidosis:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral, days]
  hallmark: [granulomatous-signs, lung-disease]
  typical: [cells, snowballs, sheathing, posterior-synechiae, blurred-vision, floaters]
  occasional: [white-dots, macular-edema, photophobia, red-eye, disc-swelling, dryness, high-iop, facial-weakness, pain]

ocular-syphilis:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, days, gradual]
  hallmark: [sti-risk]
  typical: [placoid-lesion, skin-rash, vitreous-cells, cells, blurred-vision]
  occasional:
    [
      retinitis,
      disc-swelling,
      sheathing,
      floaters,
      immunosuppression,
      light-near-dissociation,
      granulomatous-signs,
      hearing-loss,
      red-eye,
      pain,
      photophobia,
      severe-vision-loss,
    ]

ocular-toxoplasmosis:
  frequency: uncommon
  usualCourse: [unilateral, days]
  hallmark: [retinitis-by-scar]
  typical: [vitreous-cells, floaters, blurred-vision]
  occasional: [cells, high-iop, granulomatous-signs, sheathing, immunosuppression, young-adult, pain, red-eye]

ocular-tuberculosis:
  frequency: rare
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [tb-exposure]
  typical: [granulomatous-signs, placoid-lesion, sheathing, posterior-synechiae, vitreous-cells, blurred-vision]
  occasional: [lung-disease, creamy-lesion, white-dots, cells, fever, floaters]

sympathetic-ophthalmia:
  frequency: rare
  usualCourse: [bilateral, days, gradual]
  hallmark: [old-trauma]
  typical: [granulomatous-signs, white-dots, vitreous-cells, cells, blurred-vision, sharp-trauma]
  occasional: [serous-detachment, recent-surgery, photophobia, near-blur, disc-swelling, red-eye, pain, floaters]

vogt-koyanagi-harada-disease:
  frequency: rare
  usualCourse: [bilateral, days]
  hallmark: [serous-detachment, vitiligo]
  typical: [hearing-loss, headache, neck-pain, blurred-vision, disc-swelling, cells]
  occasional:
    [granulomatous-signs, vitreous-cells, photophobia, white-dots, red-eye, distortion, pain, severe-vision-loss]

white-dot-syndromes:
  frequency: rare
  usualCourse: [unilateral, bilateral, days]
  possibleCourse: [gradual]
  hallmark: [white-dots]
  typical: [flashes, large-blind-spot, blurred-vision, young-adult, placoid-lesion, paracentral-scotoma]
  occasional: [recent-cold, myopia, vitreous-cells, floaters, night-blindness]
