astigmatism:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [pinhole-improves, blurred-vision]
  typical: [distance-blur, near-blur, eye-strain]
  occasional: [monocular-diplopia, headache, glare]

cataract:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [lens-opacity, blurred-vision]
  typical: [glare, over-50, myopic-shift]
  occasional:
    [
      halos,
      monocular-diplopia,
      poor-red-reflex,
      white-cataract,
      steroid-use,
      diabetes,
      distance-blur,
      night-blindness,
      old-trauma,
      severe-vision-loss,
    ]

ectopia-lentis:
  frequency: rare
  usualCourse: [unilateral, bilateral, sudden, gradual]
  hallmark: [unstable-lens]
  typical: [marfan, monocular-diplopia, blurred-vision, myopic-shift]
  occasional: [blunt-trauma, irregular-astigmatism, family-history, high-iop]

hyperopia:
  frequency: common
  usualCourse: [bilateral, gradual]
  typical: [near-blur, eye-strain, pinhole-improves, hyperopia]
  occasional: [headache, esodeviation, child, worse-late-in-day]

myopia:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [distance-blur, pinhole-improves, blurred-vision]
  typical: [myopic-shift, myopia, child, young-adult]
  occasional: [family-history, eye-strain]

posterior-capsule-opacification:
  frequency: common
  usualCourse: [unilateral, gradual]
  possibleCourse: [bilateral]
  hallmark: [capsule-opacity, pseudophakia]
  typical: [blurred-vision, glare]
  occasional: [halos, monocular-diplopia]

presbyopia:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [near-blur]
  typical: [eye-strain, over-50]
  occasional: [headache, worse-late-in-day, pinhole-improves]

refractive-surgery-complications:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, days, gradual]
  possibleCourse: [sudden]
  hallmark: [refractive-surgery, interface-haze]
  typical: [blurred-vision, halos, glare, dryness]
  occasional: [pain, irregular-astigmatism, infiltrate, photophobia, recent-surgery, red-eye]

toxic-anterior-segment-syndrome:
  frequency: rare
  usualCourse: [unilateral, sudden]
  possibleCourse: [days]
  hallmark: [recent-surgery, corneal-edema]
  typical: [hypopyon, blurred-vision]
  occasional: [high-iop, large-pupil, red-eye, pain, photophobia]
