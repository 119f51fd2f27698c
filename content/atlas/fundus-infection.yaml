updated: '2027-01-09'
modality: fundus
region: retina
normalPlateId: plate-normal-fundus
items:
  - id: plate-toxoplasmosis
    title: Toxoplasma retinochoroiditis
    summary: A fluffy white focus of retinitis glows through vitreous haze at the edge of an old pigmented scar.
    aliases: [ocular toxoplasmosis, headlight in the fog, chorioretinal scar]
    tags: [infection, uveitis, pigment]
    eye: OS
    conditionIds: [ocular-toxoplasmosis]
    lookAlikeIds: [plate-cmv-retinitis, plate-retinoblastoma]
    body: |
      - Focal retinitis beside a pigmented scar, with overlying vitritis, is enough for a clinical diagnosis.
      - Treat lesions that threaten the macula, disc or major vessels, and any lesion in an immunocompromised patient.
      - Never give corticosteroids without antiparasitic cover. With no scar, also consider herpetic retinitis and syphilis.

  - id: plate-cmv-retinitis
    title: Cytomegalovirus retinitis
    summary: White retinal necrosis mixed with blood spreads along the inferior arcade, seen through clear vitreous.
    aliases: [CMV retinitis, pizza pie retinopathy, brushfire retinitis]
    tags: [infection, uveitis, hemorrhage]
    eye: OD
    conditionIds: [cytomegalovirus-retinitis]
    lookAlikeIds: [plate-brvo, plate-toxoplasmosis, plate-brao]
    body: |
      - It occurs with severe immunosuppression, typically a CD4 count under 50 cells/µL, so there is little vitritis.
      - The granular border advances over weeks. Acute retinal necrosis advances over days, with dense vitritis.
      - Lesions near the fovea or disc need intravitreal as well as systemic antivirals. Healed retina is thin and prone to detachment.
