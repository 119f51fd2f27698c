updated: '2027-01-09'
modality: fundus
region: opticNerve
normalPlateId: plate-normal-fundus
items:
  - id: plate-glaucomatous-cupping
    title: Glaucomatous cupping
    summary: A deep cup with a vertical ratio near 0.8, a thin inferior rim and a matching wedge of nerve fiber loss.
    aliases: [glaucomatous optic neuropathy, cupped disc, large cup-to-disc ratio, laminar dot sign]
    tags: [glaucoma, nerve fiber layer]
    eye: OD
    conditionIds: [primary-open-angle-glaucoma, normal-tension-glaucoma]
    calculatorIds: [iopCct]
    lookAlikeIds: [plate-optic-atrophy, plate-disc-hemorrhage]
    body: |
      - Rim is lost first at the inferior and superior poles, so the cup grows vertically. Inferior loss gives a superior field defect.
      - Judge the cup by where the vessels bend, not by its color, and allow for disc size: large discs have large cups.
      - The remaining rim stays pink. A pale rim points to another optic neuropathy.

  - id: plate-papilledema
    title: Papilledema
    summary: A hyperemic, elevated disc with a blurred margin, obscured vessels, flame hemorrhages and concentric folds.
    aliases: [papilloedema, optic disc edema, swollen disc, Paton lines]
    tags: [disc swelling, hemorrhage, emergency]
    eye: OS
    conditionIds: [papilledema, idiopathic-intracranial-hypertension]
    lookAlikeIds: [plate-disc-drusen, plate-macular-star, plate-crvo]
    body: |
      - The term means disc swelling from raised intracranial pressure. It is nearly always bilateral, and acuity is normal at first.
      - True edema clouds the nerve fibers and hides vessels at the margin. Over disc drusen the vessels stay sharp.
      - Check the blood pressure, then obtain same-day brain imaging with venography before lumbar puncture.

  - id: plate-disc-hemorrhage
    version: 2
    title: Disc hemorrhage
    summary: A splinter of blood crosses the inferotemporal disc margin at the edge of a nerve fiber layer defect.
    aliases: [Drance hemorrhage, splinter hemorrhage, disc haemorrhage]
    tags: [glaucoma, hemorrhage, nerve fiber layer]
    eye: OS
    conditionIds: [normal-tension-glaucoma, primary-open-angle-glaucoma]
    calculatorIds: [iopCct]
    lookAlikeIds: [plate-glaucomatous-cupping, plate-hypertensive-retinopathy, plate-normal-fundus]
    body: |
      - It predicts progression at that site, even when the pressure seems controlled. Reconsider the target pressure.
      - It is most often inferotemporal, is more common in normal-tension glaucoma and clears in about 2 to 3 months.
      - Vitreous detachment, diabetes, hypertension and anticoagulants can also cause one.

  - id: plate-optic-atrophy
    title: Optic atrophy
    summary: A flat, diffusely pale disc with crisp margins and few surface vessels, in a retina that has lost its nerve fiber sheen.
    aliases: [disc pallor, pale disc, optic nerve pallor]
    tags: [atrophy, nerve fiber layer]
    eye: OD
    conditionIds:
      [
        optic-neuritis,
        traumatic-optic-neuropathy,
        chiasmal-compression-and-pituitary-apoplexy,
        leber-hereditary-optic-neuropathy,
      ]
    lookAlikeIds: [plate-glaucomatous-cupping, plate-normal-fundus, plate-retinitis-pigmentosa]
    body: |
      - Pallor appears about 4 to 6 weeks after axons are injured. It is a sign, not a diagnosis.
      - Here the rim is present but pale. In glaucoma the rim is lost, and what remains is pink.
      - Unexplained atrophy needs MRI of the brain and orbits with contrast to exclude compression.

  - id: plate-disc-drusen
    title: Optic disc drusen
    summary: Glistening yellow nodules give a cupless disc a lumpy outline, while its vessels stay sharp.
    aliases: [optic nerve head drusen, pseudopapilledema, ODD]
    tags: [drusen, disc swelling]
    eye: OD
    conditionIds: [optic-disc-drusen]
    lookAlikeIds: [plate-papilledema, plate-macular-star]
    body: |
      - The disc is raised, but there is no hyperemia and the nerve fibers do not veil the vessels.
      - In children, drusen are buried and mimic papilledema. Enhanced-depth OCT, ultrasound or autofluorescence can show them.
      - Field defects are common, so obtain a baseline field. Finding drusen does not exclude true edema as well.

  - id: plate-macular-star
    title: Macular star
    summary: Spokes of hard exudate radiate from the fovea beside a swollen disc in neuroretinitis.
    aliases: [neuroretinitis, cat-scratch disease, Bartonella neuroretinitis, stellate maculopathy]
    tags: [disc swelling, exudate, infection]
    eye: OD
    conditionIds: [optic-neuritis, hypertensive-retinopathy]
    lookAlikeIds: [plate-papilledema, plate-circinate-exudates, plate-hypertensive-retinopathy]
    body: |
      - Fluid from the disc tracks into Henle's layer, whose radial fibers shape the star. It appears 1 to 2 weeks after the swelling.
      - Cat-scratch disease is the most common cause. Unlike typical optic neuritis, neuroretinitis does not raise the risk of multiple sclerosis.
      - If both eyes are affected, exclude malignant hypertension and raised intracranial pressure first.
