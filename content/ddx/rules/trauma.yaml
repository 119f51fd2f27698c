abusive-head-trauma:
  frequency: rare
  usualCourse: [bilateral, sudden]
  possibleCourse: [unilateral, days]
  hallmark: [multilayer-hemorrhages]
  typical: [child, diffuse-hemorrhages, head-trauma]
  occasional: [newborn, vitreous-blood, bruising, subconjunctival-blood, nausea, disc-swelling]

chemical-injury:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, sudden]
  hallmark: [chemical-splash, limbal-ischemia]
  typical: [severe-pain, red-eye, epithelial-defect, corneal-edema, chemosis, blurred-vision]
  occasional:
    [
      tearing,
      photophobia,
      lid-swelling,
      high-iop,
      punctate-staining,
      lid-spasm,
      conjunctival-scarring,
      cells,
      severe-vision-loss,
    ]

commotio-retinae:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [blunt-trauma]
  typical: [sectoral-whitening, blurred-vision]
  occasional: [retinal-hemorrhages, central-scotoma, cherry-red-spot, bruising]

corneal-abrasion:
  frequency: common
  usualCourse: [unilateral, sudden]
  hallmark: [epithelial-defect, scratch]
  typical: [pain, gritty, tearing, photophobia, red-eye]
  occasional: [severe-pain, blurred-vision, contact-lens, lid-spasm, plant-injury, blunt-trauma]

corneal-foreign-body:
  frequency: common
  usualCourse: [unilateral, sudden]
  possibleCourse: [days]
  hallmark: [foreign-body]
  typical: [metal-work, gritty, pain, tearing, red-eye]
  occasional: [photophobia, epithelial-defect, plant-injury, infiltrate]

eyelid-and-canalicular-laceration:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [lid-wound]
  typical: [sharp-trauma, lid-swelling, bruising]
  occasional: [blunt-trauma, tearing, ptosis, pain]

hyphema:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [hyphema, blunt-trauma]
  typical: [blurred-vision, pain, high-iop]
  occasional:
    [
      red-eye,
      photophobia,
      sickle-cell,
      recessed-angle,
      large-pupil,
      recent-surgery,
      nausea,
      severe-pain,
      severe-vision-loss,
      very-high-iop,
    ]

intraocular-foreign-body:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  possibleCourse: [days]
  hallmark: [metal-work]
  typical: [seidel-positive, sharp-trauma, transillumination, pain, blurred-vision]
  occasional:
    [
      peaked-pupil,
      lens-opacity,
      vitreous-blood,
      subconjunctival-blood,
      low-iop,
      floaters,
      red-eye,
      gritty,
      heterochromia,
      cells,
      hyphema,
      foreign-body,
      severe-pain,
      severe-vision-loss,
    ]

open-globe-injury:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [seidel-positive, peaked-pupil, sharp-trauma]
  typical: [blunt-trauma, shallow-chamber, low-iop, subconjunctival-blood, severe-vision-loss, pain, hyphema]
  occasional: [metal-work, rapd, vitreous-blood, chemosis, lid-wound, limited-movement, poor-red-reflex, severe-pain]

orbital-compartment-syndrome:
  frequency: rare
  usualCourse: [unilateral, sudden]
  hallmark: [tense-orbit, proptosis]
  typical: [rapd, very-high-iop, blunt-trauma, severe-vision-loss, severe-pain, limited-movement, bruising]
  occasional:
    [
      subconjunctival-blood,
      chemosis,
      recent-surgery,
      lid-swelling,
      nausea,
      color-loss,
      sharp-trauma,
      limited-abduction,
      limited-adduction,
      limited-upgaze,
      diplopia,
    ]

orbital-fracture:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [blunt-trauma, limited-upgaze, crepitus]
  typical: [facial-numbness, enophthalmos, vertical-diplopia, bruising, movement-pain]
  occasional: [nausea, lid-swelling, subconjunctival-blood, head-trauma, horizontal-diplopia]

traumatic-optic-neuropathy:
  frequency: rare
  usualCourse: [unilateral, sudden]
  hallmark: [rapd, head-trauma]
  typical: [blunt-trauma, severe-vision-loss, color-loss, normal-fundus]
  occasional: [disc-pallor, bruising, altitudinal-defect]
