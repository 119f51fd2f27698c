best-disease:
  frequency: rare
  usualCourse: [bilateral, gradual]
  hallmark: [egg-yolk-lesion]
  typical: [family-history, child, blurred-vision]
  occasional: [distortion, macular-atrophy, hyperopia, serous-detachment]

branch-retinal-artery-occlusion:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [sectoral-whitening]
  typical: [embolus, altitudinal-defect, vascular-risk, over-50]
  occasional:
    [blurred-vision, curtain, cotton-wool-spots, narrow-arterioles, transient-vision-loss, paracentral-scotoma, rapd]

branch-retinal-vein-occlusion:
  frequency: common
  usualCourse: [unilateral, sudden, days]
  possibleCourse: [gradual]
  hallmark: [sectoral-hemorrhages]
  typical: [dilated-veins, macular-edema, cotton-wool-spots, blurred-vision, vascular-risk, over-50]
  occasional: [distortion, hard-exudates, retinal-new-vessels, vitreous-blood, narrow-arterioles, altitudinal-defect]

central-retinal-artery-occlusion:
  frequency: uncommon
  usualCourse: [unilateral, sudden]
  hallmark: [cherry-red-spot, severe-vision-loss]
  typical: [rapd, narrow-arterioles, vascular-risk, over-50]
  occasional: [embolus, transient-vision-loss, diabetes, normal-fundus]

central-retinal-vein-occlusion:
  frequency: uncommon
  usualCourse: [unilateral, sudden, days]
  hallmark: [diffuse-hemorrhages, dilated-veins]
  typical: [macular-edema, disc-swelling, cotton-wool-spots, blurred-vision, vascular-risk, over-50]
  occasional: [rapd, severe-vision-loss, iris-vessels, diabetes, high-iop]

central-serous-chorioretinopathy:
  frequency: uncommon
  usualCourse: [unilateral, sudden, days]
  possibleCourse: [bilateral, gradual]
  hallmark: [serous-detachment, micropsia]
  typical: [steroid-use, central-scotoma, blurred-vision]
  occasional: [young-adult, color-loss, recurrent, macular-atrophy]

cystoid-macular-edema:
  frequency: uncommon
  usualCourse: [unilateral, days, gradual]
  possibleCourse: [bilateral]
  hallmark: [macular-edema]
  typical: [recent-surgery, pseudophakia, blurred-vision]
  occasional: [distortion, central-scotoma, micropsia, diabetes]

diabetic-macular-edema:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [macular-edema, diabetes]
  typical: [hard-exudates, microaneurysms, blurred-vision]
  occasional: [retinal-hemorrhages, distortion]

dry-age-related-macular-degeneration:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [drusen]
  typical: [macular-atrophy, over-50, blurred-vision]
  occasional: [central-scotoma, paracentral-scotoma, night-blindness, distortion, family-history, near-blur]

epiretinal-membrane:
  frequency: common
  usualCourse: [unilateral, gradual]
  possibleCourse: [bilateral]
  hallmark: [macular-pucker]
  typical: [distortion, blurred-vision, over-50]
  occasional: [monocular-diplopia, macular-edema, weiss-ring]

hydroxychloroquine-retinopathy:
  frequency: rare
  usualCourse: [bilateral, gradual]
  hallmark: [hydroxychloroquine, bulls-eye]
  typical: [paracentral-scotoma]
  occasional: [macular-atrophy, color-loss, blurred-vision, night-blindness, autoimmune-disease, normal-fundus]

hypertensive-retinopathy:
  frequency: common
  usualCourse: [bilateral, days, gradual]
  hallmark: [severe-hypertension, narrow-arterioles]
  typical: [cotton-wool-spots, retinal-hemorrhages]
  occasional: [hard-exudates, disc-swelling, headache, blurred-vision, serous-detachment]

lattice-degeneration:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [lattice]
  typical: [myopia]
  occasional: [retinal-break]

macular-hole-and-vitreomacular-traction:
  frequency: uncommon
  usualCourse: [unilateral, gradual]
  possibleCourse: [days]
  hallmark: [foveal-hole]
  typical: [distortion, central-scotoma, blurred-vision, over-50]
  occasional: [micropsia, blunt-trauma, myopia]

neovascular-age-related-macular-degeneration:
  frequency: common
  usualCourse: [unilateral, sudden, days]
  possibleCourse: [bilateral, gradual]
  hallmark: [subretinal-blood, distortion]
  typical: [drusen, central-scotoma, over-50, blurred-vision, serous-detachment]
  occasional: [macular-edema, hard-exudates, severe-vision-loss, retinal-hemorrhages]

nonproliferative-diabetic-retinopathy:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [microaneurysms, diabetes]
  typical: [retinal-hemorrhages, hard-exudates, cotton-wool-spots]
  occasional: [dilated-veins, diffuse-hemorrhages, blurred-vision]

ocular-ischemic-syndrome:
  frequency: rare
  usualCourse: [unilateral, gradual]
  hallmark: [midperipheral-hemorrhages]
  typical: [iris-vessels, vascular-risk, narrow-arterioles, dilated-veins, blurred-vision, pain, over-50]
  occasional: [transient-vision-loss, cells, low-iop, retinal-new-vessels, red-eye, microaneurysms, severe-vision-loss]

pathologic-myopia:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  hallmark: [lacquer-cracks, myopia]
  typical: [macular-atrophy, blurred-vision]
  occasional: [distortion, subretinal-blood, lattice, distance-blur, floaters]

posterior-vitreous-detachment:
  frequency: common
  usualCourse: [unilateral, sudden, days]
  hallmark: [weiss-ring, floaters]
  typical: [flashes, over-50]
  occasional: [myopia, vitreous-blood, pseudophakia]

proliferative-diabetic-retinopathy:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral, sudden]
  hallmark: [retinal-new-vessels, diabetes]
  typical: [vitreous-blood, retinal-hemorrhages, microaneurysms]
  occasional:
    [
      floaters,
      blurred-vision,
      dilated-veins,
      iris-vessels,
      cotton-wool-spots,
      hard-exudates,
      detached-retina,
      severe-vision-loss,
    ]

retinal-tear:
  frequency: common
  usualCourse: [unilateral, sudden, days]
  hallmark: [retinal-break, tobacco-dust]
  typical: [flashes, floaters, vitreous-blood, myopia]
  occasional: [lattice, weiss-ring, blunt-trauma, pseudophakia, over-50, blurred-vision]

retinitis-pigmentosa:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  hallmark: [bone-spicules, night-blindness]
  typical: [constricted-field, narrow-arterioles, disc-pallor, family-history]
  occasional: [macular-edema, lens-opacity, flashes, paracentral-scotoma, hearing-loss, blurred-vision, young-adult]

retinoschisis:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [smooth-dome]
  typical: [hyperopia]
  occasional: [over-50, constricted-field, macular-edema, child, blurred-vision]

rhegmatogenous-retinal-detachment:
  frequency: uncommon
  usualCourse: [unilateral, sudden, days]
  hallmark: [detached-retina, curtain]
  typical: [retinal-break, tobacco-dust, flashes, floaters, myopia, blurred-vision]
  occasional:
    [
      severe-vision-loss,
      rapd,
      low-iop,
      pseudophakia,
      lattice,
      blunt-trauma,
      vitreous-blood,
      poor-red-reflex,
      altitudinal-defect,
      recent-surgery,
    ]

sickle-cell-retinopathy:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [sea-fans, sickle-cell]
  occasional: [vitreous-blood, floaters, retinal-hemorrhages, blurred-vision, detached-retina]

stargardt-disease:
  frequency: rare
  usualCourse: [bilateral, gradual]
  hallmark: [flecks]
  typical: [macular-atrophy, central-scotoma, blurred-vision, young-adult, child]
  occasional: [bulls-eye, color-loss, family-history, photophobia, normal-fundus]

vitreous-hemorrhage:
  frequency: common
  usualCourse: [unilateral, sudden]
  hallmark: [vitreous-blood]
  typical: [poor-red-reflex, floaters, severe-vision-loss, diabetes]
  occasional: [flashes, blunt-trauma, sickle-cell, curtain]
