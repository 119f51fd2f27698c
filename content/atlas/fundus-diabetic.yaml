updated: '2027-01-09'
modality: fundus
region: retina
normalPlateId: plate-normal-fundus
items:
  - id: plate-mild-npdr
    title: Mild NPDR
    summary: A few microaneurysms in an otherwise normal macula, the first visible stage of diabetic retinopathy.
    aliases: [mild nonproliferative diabetic retinopathy, microaneurysms]
    tags: [diabetes]
    eye: OD
    conditionIds: [nonproliferative-diabetic-retinopathy]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-normal-fundus, plate-moderate-npdr]
    nextGradeId: plate-moderate-npdr
    body: |
      - On the international scale, mild means microaneurysms only. Any hemorrhage, exudate or cotton-wool spot makes it at least moderate.
      - Red-free (green) light turns the dots black and makes them easier to find. Look temporal to the fovea first.
      - Without macular edema, reexamine in 6 to 12 months and reinforce control of glucose and blood pressure.

  - id: plate-moderate-npdr
    version: 2
    title: Moderate NPDR
    summary: Microaneurysms, blot hemorrhages, hard exudates and a cotton-wool spot in moderate nonproliferative diabetic retinopathy.
    aliases: [moderate nonproliferative diabetic retinopathy, background diabetic retinopathy, dot and blot hemorrhages]
    tags: [diabetes, hemorrhage, exudate]
    eye: OD
    conditionIds: [nonproliferative-diabetic-retinopathy]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-severe-npdr, plate-mild-npdr, plate-hypertensive-retinopathy]
    nextGradeId: plate-severe-npdr
    body: |
      - Moderate means more than microaneurysms alone, but no part of the 4-2-1 rule for severe disease.
      - Hard exudates are yellow, sharp and deep to the vessels. Cotton-wool spots are white, fluffy and can cover them.
      - Macular edema is graded separately and can occur at any stage. Exudates near the fovea call for OCT.

  - id: plate-severe-npdr
    title: Severe NPDR
    summary: Hemorrhages in every quadrant, beaded veins and intraretinal microvascular abnormalities (IRMA), with no new vessels.
    aliases:
      [severe nonproliferative diabetic retinopathy, preproliferative retinopathy, 4-2-1 rule, venous beading, IRMA]
    tags: [diabetes, hemorrhage, ischemia]
    eye: OD
    conditionIds: [nonproliferative-diabetic-retinopathy]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-moderate-npdr, plate-pdr, plate-crvo]
    nextGradeId: plate-pdr
    body: |
      - The 4-2-1 rule needs any one of: more than 20 hemorrhages in each of 4 quadrants, venous beading in 2, or prominent IRMA in 1. Two or more, as here, is also called very severe.
      - IRMA lie within the retina, do not cross major vessels and leak little. New vessels lie on the surface and leak profusely.
      - About half of these eyes become proliferative within a year. Reexamine within 3 months.

  - id: plate-pdr
    title: Proliferative diabetic retinopathy
    summary: Fronds of new vessels grow from the disc, and a boat-shaped preretinal hemorrhage lies over the inferior arcade.
    aliases: [PDR, NVD, neovascularization of the disc, subhyaloid hemorrhage, high-risk PDR]
    tags: [diabetes, neovascularization, hemorrhage]
    eye: OD
    conditionIds: [proliferative-diabetic-retinopathy, vitreous-hemorrhage]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-severe-npdr, plate-crvo, plate-submacular-hemorrhage]
    body: |
      - New vessels lie on the retinal surface, cross over normal vessels and loop back on themselves. On or within one disc diameter of the disc they are called NVD.
      - Any NVD with preretinal or vitreous hemorrhage is high-risk disease and needs prompt panretinal laser or anti-VEGF treatment.
      - Preretinal blood hides the retinal vessels and settles to a level. Vessels stay visible over subretinal blood.

  - id: plate-circinate-exudates
    version: 2
    title: Circinate exudates
    summary: A ring of hard exudates surrounds a cluster of leaking microaneurysms beside the fovea in diabetic macular edema.
    aliases: [circinate ring, hard exudates, focal diabetic macular edema, CSME, macular edema in moderate NPDR]
    tags: [diabetes, exudate, macular edema]
    region: macula
    eye: OS
    conditionIds: [diabetic-macular-edema]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-macular-star, plate-soft-drusen, plate-moderate-npdr]
    body: |
      - Fluid spreads from the leak and is absorbed at the edge, where it leaves its lipid. Look for the source at the center.
      - Exudates are a clue to edema, not proof of it. OCT shows whether the foveal center is thick, which guides treatment.
      - Without diabetes, consider a macroaneurysm, an old vein occlusion, radiation retinopathy or Coats disease.

  - id: plate-panretinal-laser-scars
    title: Panretinal laser scars
    summary: Wide-field view of evenly spaced pale and pigmented burns that surround an untreated macula.
    aliases: [PRP, panretinal photocoagulation, scatter laser]
    tags: [diabetes, pigment, periphery]
    eye: OS
    conditionIds: [proliferative-diabetic-retinopathy]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-retinitis-pigmentosa, plate-toxoplasmosis]
    body: |
      - Uniform size, regular spacing and a spared macula separate laser scars from chorioretinitis and dystrophy.
      - Ablating ischemic retina lowers VEGF, and new vessels regress over weeks. Fresh burns are gray-white and pigment later.
      - Scars enlarge over the years. Side effects include reduced peripheral and night vision and worse macular edema.
