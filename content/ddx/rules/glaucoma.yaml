acute-angle-closure-glaucoma:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [mid-dilated-pupil, very-high-iop, narrow-angle, pain, halos]
  typical:
    [shallow-chamber, corneal-edema, severe-pain, ciliary-flush, nausea, headache, blurred-vision, hyperopia, over-50]
  occasional: [severe-vision-loss, photophobia, tearing]

angle-recession-glaucoma:
  frequency: uncommon
  usualCourse: [unilateral, gradual]
  hallmark: [recessed-angle, old-trauma]
  typical: [high-iop, cupping]
  occasional: [arcuate-defect, unstable-lens, blunt-trauma]

aqueous-misdirection:
  frequency: rare
  usualCourse: [unilateral, sudden, days]
  hallmark: [patent-iridotomy, shallow-chamber]
  typical: [high-iop, recent-surgery, glaucoma-surgery, myopic-shift, pain, blurred-vision]
  occasional: [hyperopia, red-eye, corneal-edema, very-high-iop, narrow-angle, severe-pain, severe-vision-loss]

blebitis:
  frequency: rare
  usualCourse: [unilateral, days]
  possibleCourse: [sudden]
  hallmark: [milky-bleb, glaucoma-surgery]
  typical: [red-eye, pain, purulent-discharge, seidel-positive]
  occasional: [cells, photophobia, blurred-vision, low-iop, hypopyon, severe-pain]

chronic-angle-closure-and-narrow-angles:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [narrow-angle]
  typical: [shallow-chamber, high-iop, hyperopia, over-50]
  occasional: [cupping, arcuate-defect, halos, headache, recurrent, very-high-iop]

drug-induced-angle-closure:
  frequency: rare
  usualCourse: [bilateral, sudden, days]
  hallmark: [topiramate, myopic-shift]
  typical: [shallow-chamber, narrow-angle, high-iop, distance-blur, pain, headache]
  occasional: [very-high-iop, corneal-edema, red-eye, nausea, halos, severe-pain, severe-vision-loss]

lens-induced-glaucoma:
  frequency: rare
  usualCourse: [unilateral, sudden, days]
  hallmark: [white-cataract]
  typical: [very-high-iop, cells, corneal-edema, pain, red-eye, severe-vision-loss, over-50]
  occasional:
    [
      shallow-chamber,
      narrow-angle,
      unstable-lens,
      nausea,
      halos,
      headache,
      severe-pain,
      hypopyon,
      mid-dilated-pupil,
      poor-red-reflex,
      ciliary-flush,
    ]

neovascular-glaucoma:
  frequency: uncommon
  usualCourse: [unilateral, days, gradual]
  possibleCourse: [sudden]
  hallmark: [iris-vessels]
  typical: [very-high-iop, pain, red-eye, corneal-edema, severe-vision-loss, diabetes]
  occasional:
    [
      hyphema,
      narrow-angle,
      retinal-new-vessels,
      diffuse-hemorrhages,
      rapd,
      halos,
      vascular-risk,
      severe-pain,
      nausea,
      headache,
      ciliary-flush,
    ]

normal-tension-glaucoma:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [cupping, disc-hemorrhage]
  typical: [arcuate-defect, paracentral-scotoma, over-50]
  occasional: [sleep-apnea, family-history]

ocular-hypertension:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [high-iop]
  typical: [normal-fundus]
  occasional: [over-50, family-history]

pigment-dispersion-syndrome:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  hallmark: [krukenberg-spindle]
  typical: [transillumination, pigmented-meshwork, high-iop, myopia, young-adult]
  occasional: [halos, cupping, arcuate-defect, blurred-vision, very-high-iop]

posner-schlossman-syndrome:
  frequency: rare
  usualCourse: [unilateral, sudden, days]
  hallmark: [very-high-iop, recurrent]
  typical: [keratic-precipitates, halos, blurred-vision, cells]
  occasional: [corneal-edema, young-adult, pain]

primary-open-angle-glaucoma:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [cupping, arcuate-defect]
  typical: [high-iop, over-50, family-history]
  occasional: [constricted-field, disc-hemorrhage, paracentral-scotoma, myopia, altitudinal-defect, rapd]

pseudoexfoliation-syndrome:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [exfoliation-material]
  typical: [high-iop, pigmented-meshwork, over-50]
  occasional: [transillumination, unstable-lens, cupping, lens-opacity, arcuate-defect, small-pupil, very-high-iop]

steroid-induced-glaucoma:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, gradual]
  possibleCourse: [days]
  hallmark: [steroid-use, high-iop]
  occasional: [cupping, arcuate-defect, lens-opacity, very-high-iop]
