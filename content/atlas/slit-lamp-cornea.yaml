updated: '2027-01-09'
modality: slitLamp
region: cornea
items:
  - id: plate-corneal-ulcer
    version: 2
    title: Corneal ulcer with hypopyon
    summary: Bacterial keratitis with a dense paracentral infiltrate, surrounding edema and a 1.5 mm hypopyon.
    aliases: [bacterial corneal ulcer, microbial keratitis, hypopyon, corneal infiltrate]
    tags: [red eye, infection, contact lens, emergency]
    eye: OD
    conditionIds: [bacterial-keratitis]
    lookAlikeIds: [plate-ring-infiltrate, plate-band-keratopathy, plate-hyphema]
    normalPlateId: plate-normal-eye
    body: |
      - An ulcer is an epithelial defect over a white stromal infiltrate. An abrasion stains too, but its base is clear.
      - Culture an infiltrate that is central, larger than 2 mm or deep, and start intensive antibiotic drops at once.
      - The hypopyon of bacterial keratitis is usually sterile while Descemet membrane is intact. Record its height to follow the response.

  - id: plate-ring-infiltrate
    version: 2
    title: Ring infiltrate
    summary: A gray-white stromal ring with radial perineuritis in Acanthamoeba keratitis.
    aliases: [corneal ring, Acanthamoeba ring, radial keratoneuritis]
    tags: [red eye, infection, contact lens]
    eye: OS
    conditionIds: [acanthamoeba-keratitis]
    lookAlikeIds: [plate-corneal-ulcer, plate-arcus, plate-band-keratopathy]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - Suspect Acanthamoeba in a contact lens wearer with water exposure and pain out of proportion to the signs.
      - The ring is a late sign. Early disease shows irregular epithelium and perineuritis, and is often mistaken for herpes simplex.
      - Pseudomonas, fungi, herpes viruses and topical anesthetic abuse also cause rings, so scrape the cornea before any steroid.

  - id: plate-keratic-precipitates
    title: Keratic precipitates
    summary: Mutton-fat deposits on the lower corneal endothelium, with cells and flare in a broad slit beam, in granulomatous anterior uveitis.
    aliases: [KP, KPs, mutton-fat precipitates, Arlt triangle, cells and flare]
    tags: [uveitis, inflammation]
    eye: OD
    conditionIds: [anterior-uveitis, ocular-sarcoidosis]
    lookAlikeIds: [plate-pseudoexfoliation, plate-band-keratopathy, plate-corneal-ulcer]
    normalPlateId: plate-normal-eye
    body: |
      - Convection in the aqueous deposits cells in a base-down triangle on the lower cornea. They do not stain or move with a blink.
      - Large, greasy precipitates suggest sarcoidosis, tuberculosis, syphilis or Vogt-Koyanagi-Harada disease. Fine stellate ones over the whole cornea suggest Fuchs uveitis or a virus.
      - Fresh precipitates are plump and white, and old ones are shrunken and pigmented. Judge activity by the cells in the chamber.

  - id: plate-arcus
    title: Corneal arcus
    summary: A ring of lipid in the peripheral corneal stroma, separated from the limbus by a clear strip.
    aliases: [arcus senilis, arcus lipoides, gerontoxon]
    tags: [degeneration]
    eye: OD
    conditionIds: []
    lookAlikeIds: [plate-band-keratopathy, plate-ring-infiltrate]
    normalPlateId: plate-normal-eye
    body: |
      - Arcus starts at the top and bottom of the cornea and then joins into a ring. It causes no symptoms and needs no treatment.
      - It is common in older adults. Under about age 50, check a lipid panel for familial hypercholesterolemia.
      - Markedly asymmetric arcus suggests carotid stenosis on the side with less of it.

  - id: plate-band-keratopathy
    title: Band keratopathy
    summary: A chalky band of calcium across the exposed cornea, with small clear holes.
    aliases: [calcific band keratopathy, band-shaped keratopathy, corneal calcification]
    tags: [degeneration, uveitis]
    eye: OS
    conditionIds: [band-keratopathy, juvenile-idiopathic-arthritis-uveitis]
    lookAlikeIds: [plate-arcus, plate-pterygium, plate-corneal-ulcer]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - Calcium settles in Bowman layer at 3 and 9 o'clock first, then spreads across the center.
      - Chronic uveitis and silicone oil are common causes. With no ocular cause, check serum calcium, phosphate and kidney function.
      - Chelation with EDTA clears the band when it blurs vision or causes pain, but it can recur.
