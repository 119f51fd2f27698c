amblyopia:
  frequency: common
  usualCourse: [unilateral, gradual]
  possibleCourse: [bilateral]
  typical: [child, blurred-vision, normal-fundus, esodeviation]
  occasional: [hyperopia, exodeviation, ptosis]

coats-disease:
  frequency: rare
  usualCourse: [unilateral, gradual]
  hallmark: [retinal-telangiectasia]
  typical: [hard-exudates, child, leukocoria, serous-detachment]
  occasional: [esodeviation, exodeviation, blurred-vision]

color-vision-deficiency:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [color-loss]
  typical: [family-history, normal-fundus]
  occasional: [child]

congenital-cataract:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [lens-opacity]
  typical: [leukocoria, newborn, child]
  occasional: [nystagmus, esodeviation, family-history, white-cataract, blurred-vision]

convergence-insufficiency:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [remote-convergence]
  typical: [eye-strain, exodeviation, near-blur, headache]
  occasional: [young-adult, child, head-trauma, worse-late-in-day, horizontal-diplopia]

duane-syndrome:
  frequency: rare
  usualCourse: [unilateral, gradual]
  possibleCourse: [bilateral]
  hallmark: [globe-retraction]
  typical: [limited-abduction, head-posture, child]
  occasional: [esodeviation, limited-adduction]

esotropia:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [esodeviation]
  typical: [child, hyperopia]
  occasional: [family-history, horizontal-diplopia]

exotropia:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [exodeviation]
  typical: [child]
  occasional: [eye-strain, worse-late-in-day, horizontal-diplopia, photophobia]

ophthalmia-neonatorum:
  frequency: uncommon
  usualCourse: [bilateral, days]
  possibleCourse: [unilateral]
  hallmark: [newborn]
  typical: [copious-pus, lid-swelling, red-eye, chemosis]
  occasional: [pseudomembrane, lid-vesicles, infiltrate, watery-discharge]

primary-congenital-glaucoma:
  frequency: rare
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral, days]
  hallmark: [large-cornea]
  typical: [corneal-edema, tearing, photophobia, lid-spasm, high-iop, child, newborn]
  occasional: [cupping, myopic-shift, family-history, poor-red-reflex]

retinopathy-of-prematurity:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [days]
  hallmark: [avascular-ridge, premature]
  typical: [newborn, dilated-veins, retinal-new-vessels]
  occasional: [leukocoria, detached-retina, vitreous-blood, myopia]
