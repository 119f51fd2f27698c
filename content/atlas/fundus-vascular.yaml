updated: '2027-01-09'
modality: fundus
region: retina
normalPlateId: plate-normal-fundus
items:
  - id: plate-moderate-npdr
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

  - id: plate-crao
    title: Central retinal artery occlusion
    summary: The infarcted inner retina is white around a cherry-red foveola, and the narrow arteries hold segmented blood.
    aliases: [CRAO, cherry-red spot, boxcarring, eye stroke]
    tags: [vascular occlusion, ischemia, emergency]
    eye: OD
    conditionIds: [central-retinal-artery-occlusion]
    lookAlikeIds: [plate-brao, plate-bulls-eye-maculopathy]
    body: |
      - The foveola has no inner retinal layers to swell, so its normal color stands out against the white macula.
      - Whitening takes hours to appear and fades over 4 to 6 weeks. Very early, an afferent pupillary defect may be the only sign.
      - This is a stroke. Send the patient to a stroke center at once, and exclude giant cell arteritis over age 50.

  - id: plate-crvo
    title: Central retinal vein occlusion
    summary: Hemorrhages fill all four quadrants, with dilated tortuous veins, cotton-wool spots and a swollen disc.
    aliases: [CRVO, blood and thunder fundus]
    tags: [vascular occlusion, hemorrhage, disc swelling]
    eye: OD
    conditionIds: [central-retinal-vein-occlusion]
    lookAlikeIds: [plate-brvo, plate-severe-npdr, plate-papilledema]
    body: |
      - The veins are both dilated and tortuous. In ocular ischemic syndrome they are dilated but not tortuous.
      - Acuity of 20/200 or worse, an afferent pupillary defect and many cotton-wool spots suggest the ischemic form.
      - In ischemic eyes, examine the undilated iris and the angle monthly for 6 months. Neovascular glaucoma peaks near 3 months.

  - id: plate-brvo
    title: Branch retinal vein occlusion
    summary: A superotemporal wedge of flame and blot hemorrhages fans out from an arteriovenous crossing.
    aliases: [BRVO, branch vein occlusion]
    tags: [vascular occlusion, hemorrhage, hypertension]
    eye: OD
    conditionIds: [branch-retinal-vein-occlusion]
    lookAlikeIds: [plate-crvo, plate-cmv-retinitis, plate-hypertensive-retinopathy]
    body: |
      - The hemorrhages keep to the territory of one vein and respect the horizontal raphe. Diabetic hemorrhages do not.
      - Trace the wedge to its apex. An occlusion that is not at a crossing suggests vasculitis.
      - Macular edema is the usual cause of lost vision. More than 5 disc diameters of nonperfusion raises the risk of new vessels.
