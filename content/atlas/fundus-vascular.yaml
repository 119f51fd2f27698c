updated: '2027-01-09'
modality: fundus
region: retina
normalPlateId: plate-normal-fundus
items:
  - id: plate-hypertensive-retinopathy
    title: Hypertensive retinopathy
    summary: Narrow, copper-colored arteries nick the veins, with flame hemorrhages and cotton-wool spots around a flat disc.
    aliases: [AV nicking, arteriovenous nipping, copper wiring]
    tags: [hypertension, hemorrhage]
    eye: OD
    conditionIds: [hypertensive-retinopathy]
    lookAlikeIds: [plate-moderate-npdr, plate-crvo, plate-macular-star]
    body: |
      - Nicking and copper wiring reflect years of arteriolar sclerosis and persist after the pressure is controlled.
      - Flame hemorrhages and cotton-wool spots reflect recent, marked elevation. Measure the blood pressure at the visit.
      - With a severe reading, usually above 180/120 mmHg, these signs in both eyes are a medical emergency even without disc swelling.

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

  - id: plate-brao
    title: Branch retinal artery occlusion
    summary: An embolus at the lower edge of the disc has whitened the inferior retina up to the horizontal raphe.
    aliases: [BRAO, Hollenhorst plaque, retinal embolus]
    tags: [vascular occlusion, ischemia, emergency]
    eye: OS
    conditionIds: [branch-retinal-artery-occlusion]
    lookAlikeIds: [plate-crao, plate-cmv-retinitis, plate-retinal-detachment]
    body: |
      - Whitening follows the territory of one artery. An inferior infarct causes a superior field defect.
      - Cholesterol emboli glint yellow at bifurcations. Calcific emboli are white and lodge near the disc, and platelet-fibrin plugs are long and gray.
      - An acute, symptomatic occlusion needs the same emergency stroke evaluation as a central one.

  - id: plate-crvo
    title: Central retinal vein occlusion
    summary: Hemorrhages fill all four quadrants, with dilated tortuous veins, cotton-wool spots and a swollen disc.
    aliases: [CRVO, blood and thunder fundus]
    tags: [vascular occlusion, hemorrhage, disc swelling]
    eye: OS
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
