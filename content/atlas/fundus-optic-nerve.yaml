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
    eye: OD
    conditionIds: [papilledema, idiopathic-intracranial-hypertension]
    lookAlikeIds: [plate-disc-drusen, plate-macular-star, plate-crvo]
    body: |
      - The term means disc swelling from raised intracranial pressure. It is nearly always bilateral, and acuity is normal at first.
      - True edema clouds the nerve fibers and hides vessels at the margin. Over disc drusen the vessels stay sharp.
      - Check the blood pressure, then obtain urgent brain imaging with venography before lumbar puncture.
