choroidal-metastasis:
  frequency: rare
  usualCourse: [unilateral, bilateral, gradual]
  possibleCourse: [days]
  hallmark: [creamy-lesion, cancer]
  typical: [serous-detachment, blurred-vision]
  occasional: [distortion, flashes, pain, over-50]

choroidal-nevus:
  frequency: common
  usualCourse: [unilateral, gradual]
  hallmark: [flat-pigmented-lesion]
  occasional: [pigmented-mass, orange-pigment]

eyelid-carcinoma:
  frequency: uncommon
  usualCourse: [unilateral, gradual]
  hallmark: [lid-ulcer]
  typical: [lash-loss, over-50]
  occasional: [recurrent, lid-telangiectasia, immunosuppression, everted-lid]

ocular-surface-squamous-neoplasia:
  frequency: rare
  usualCourse: [unilateral, gradual]
  hallmark: [conjunctival-mass]
  typical: [sectoral-redness, over-50]
  occasional: [immunosuppression, gritty, wing-growth, uv-exposure]

retinoblastoma:
  frequency: rare
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [leukocoria, calcified-mass, child]
  typical: [esodeviation, exodeviation]
  occasional: [family-history, newborn, red-eye, heterochromia, hypopyon, proptosis, blurred-vision]

uveal-melanoma:
  frequency: rare
  usualCourse: [unilateral, gradual]
  hallmark: [pigmented-mass, orange-pigment]
  typical: [serous-detachment, over-50]
  occasional: [flashes, floaters, blurred-vision, curtain, creamy-lesion, flat-pigmented-lesion]

vitreoretinal-lymphoma:
  frequency: rare
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  typical: [vitreous-cells, creamy-lesion, floaters, over-50, blurred-vision, neurologic-deficit]
  occasional: [immunosuppression, white-dots]
