updated: '2027-01-09'
modality: fundus
region: retina
normalPlateId: plate-normal-fundus
items:
  - id: plate-choroidal-nevus
    title: Choroidal nevus
    summary: A small, flat, slate-gray lesion with feathered edges and overlying drusen lies under the superior arcade.
    aliases: [choroidal naevus, eye freckle]
    tags: [tumor, pigment, drusen]
    eye: OD
    conditionIds: [choroidal-nevus]
    lookAlikeIds: [plate-choroidal-melanoma, plate-submacular-hemorrhage]
    body: |
      - Drusen suggest a long-standing lesion. Photograph every nevus, because growth is the key sign of malignancy.
      - Risk factors for growth are thickness over 2 mm, subretinal fluid, reduced vision, orange pigment, hollowness on ultrasound and diameter over 5 mm.
      - A nevus fades in red-free light. Congenital hypertrophy of the RPE stays dark and has a sharp edge.

  - id: plate-choroidal-melanoma
    version: 2
    title: Choroidal melanoma
    summary: A raised, mottled brown mass with orange pigment lies superotemporal to the fovea, with subretinal fluid below it.
    aliases: [uveal melanoma, ocular melanoma]
    tags: [tumor, pigment]
    eye: OS
    conditionIds: [uveal-melanoma]
    lookAlikeIds: [plate-choroidal-nevus, plate-submacular-hemorrhage, plate-retinal-detachment]
    body: |
      - Elevation, orange pigment and subretinal fluid separate a melanoma from a nevus.
      - Ultrasound shows a dome or mushroom shape with low to medium internal reflectivity.
      - Refer promptly to an ocular oncologist. Spread is through the blood, most often to the liver.

  - id: plate-retinoblastoma
    title: Retinoblastoma
    summary: A lobulated white macular tumor with chalky calcification, dilated feeder vessels and nearby vitreous seeds.
    aliases: [RB, endophytic retinoblastoma, vitreous seeds]
    tags: [tumor, pediatrics]
    eye: OD
    conditionIds: [retinoblastoma]
    calculatorIds: [retinoblastoma]
    lookAlikeIds: [plate-toxoplasmosis, plate-choroidal-melanoma]
    body: |
      - A calcified retinal mass in a young child is retinoblastoma until proved otherwise. Leukocoria and strabismus are the usual first signs.
      - Vessels dip into the tumor. In Coats disease they stay on the surface, with aneurysms and yellow exudate.
      - Call ocular oncology the same day. Image with ultrasound and MRI, avoid CT, and never biopsy the tumor.
