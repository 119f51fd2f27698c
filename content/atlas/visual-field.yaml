updated: 2027-01-09
modality: visualField
region: opticNerve
eye: OD
items:
  - id: plate-field-normal
    title: Normal visual field
    summary: A 24-2 threshold field of the right eye. Sensitivity peaks at fixation, and the only dark area is the physiologic blind spot.
    aliases: [normal perimetry, full field, 24-2, standard automated perimetry, hill of vision]
    tags: [normal, perimetry]
    region: visualPathway
    lookAlikeIds: [plate-field-enlarged-blind-spot, plate-field-nasal-step]
    body: |
      - A field is drawn as the patient sees it, so the blind spot is on the right for the right eye and on the left for the left.
      - Check fixation and false-positive responses first. Then read the pattern deviation plot, which removes diffuse loss such as that from cataract.
      - Mean deviation (MD) measures overall loss, and pattern standard deviation (PSD) measures how localized it is.

  - id: plate-field-nasal-step
    title: Nasal step
    summary: A wedge of superior nasal loss stops sharply at the horizontal meridian, in early glaucoma of the right eye.
    aliases: [Rønne nasal step, Roenne step, early glaucomatous field defect]
    tags: [glaucoma, perimetry]
    conditionIds: [primary-open-angle-glaucoma, normal-tension-glaucoma]
    lookAlikeIds: [plate-field-arcuate, plate-field-superior-quadrantanopia, plate-field-normal]
    normalPlateId: plate-field-normal
    nextGradeId: plate-field-arcuate
    body: |
      - Superior and inferior fibers meet at the temporal raphe without crossing it, so unequal damage makes a step in the nasal field.
      - A superior step should match thinning of the inferotemporal rim and nerve fiber layer.
      - Look for three or more adjacent abnormal points in one hemifield, and confirm them on a repeat test. Mean deviation can still be near normal.

  - id: plate-field-arcuate
    title: Arcuate scotoma
    summary: A band of loss arches from the blind spot over fixation to the nasal horizontal meridian, in glaucoma of the right eye.
    aliases: [Bjerrum scotoma, arcuate defect, nerve fiber bundle defect]
    tags: [glaucoma, perimetry]
    conditionIds: [primary-open-angle-glaucoma, normal-tension-glaucoma, optic-disc-drusen]
    lookAlikeIds: [plate-field-nasal-step, plate-field-altitudinal, plate-field-ring-scotoma]
    normalPlateId: plate-field-normal
    nextGradeId: plate-field-advanced-constriction
    body: |
      - The defect follows a nerve fiber bundle, so it crosses the vertical meridian and respects the horizontal one.
      - Disc drusen, ischemic optic neuropathy and branch artery occlusion make the same shape. Rim pallor out of proportion to cupping argues against glaucoma.
      - Add a 10-2 when any central point is depressed, because the 6° grid can miss loss close to fixation.

  - id: plate-field-advanced-constriction
    title: Advanced constriction
    summary: Superior and inferior arcuate defects have merged in advanced glaucoma, leaving a small central island and a temporal island.
    aliases: [tunnel vision, central island, end-stage glaucoma field, constricted field]
    tags: [glaucoma, perimetry]
    conditionIds: [primary-open-angle-glaucoma, chronic-angle-closure-and-narrow-angles]
    lookAlikeIds: [plate-field-ring-scotoma, plate-field-arcuate, plate-field-altitudinal]
    normalPlateId: plate-field-normal
    body: |
      - Acuity can stay at 20/20 while mobility and driving are severely affected.
      - Pattern deviation and PSD look falsely better once nearly every point is depressed. Follow the island with a 10-2 or a size V stimulus.
      - Retinitis pigmentosa and chronic papilledema also constrict the field. An organic field widens with testing distance; a functional one often stays tubular.

  - id: plate-field-altitudinal
    title: Altitudinal defect
    summary: The inferior half of the left eye's field is lost up to the horizontal meridian, as in anterior ischemic optic neuropathy.
    aliases: [inferior altitudinal defect, altitudinal hemianopia, NAION field]
    tags: [neuro-ophthalmology, ischemia, perimetry]
    eye: OS
    conditionIds:
      [nonarteritic-anterior-ischemic-optic-neuropathy, giant-cell-arteritis, branch-retinal-artery-occlusion]
    lookAlikeIds: [plate-field-arcuate, plate-field-homonymous-hemianopia, plate-field-nasal-step]
    normalPlateId: plate-field-normal
    body: |
      - Loss in one eye that respects the horizontal meridian localizes to the optic nerve head or the retinal circulation.
      - Sudden, painless inferior loss with a swollen disc is typical of nonarteritic ischemic optic neuropathy. Retinal whitening points to an artery occlusion.
      - After age 50, ask about giant cell arteritis and check ESR, CRP and platelets the same day.

  - id: plate-field-cecocentral
    title: Cecocentral scotoma
    summary: One scotoma joins fixation to the blind spot of the right eye, and the peripheral field is full.
    aliases: [centrocecal scotoma, centrocaecal scotoma, papillomacular bundle defect]
    tags: [neuro-ophthalmology, optic neuropathy, perimetry]
    conditionIds: [toxic-and-nutritional-optic-neuropathy, leber-hereditary-optic-neuropathy, optic-neuritis]
    lookAlikeIds: [plate-field-enlarged-blind-spot, plate-field-ring-scotoma, plate-field-bitemporal-hemianopia]
    normalPlateId: plate-field-normal
    body: |
      - The defect maps the papillomacular bundle, whose thin axons are the most vulnerable to mitochondrial failure.
      - In both eyes it suggests a toxic, nutritional or hereditary cause: ask about ethambutol, alcohol, diet and family history, and check vitamin B12 and folate.
      - Bilateral scotomas can mimic bitemporal loss, but they cross the vertical meridian. Image the chiasm if there is doubt.

  - id: plate-field-enlarged-blind-spot
    title: Enlarged blind spot
    summary: The blind spot of the right eye has expanded in every direction while fixation is spared, as in early papilledema.
    aliases: [big blind spot, blind spot enlargement, papilledema field]
    tags: [neuro-ophthalmology, disc swelling, perimetry]
    conditionIds: [papilledema, idiopathic-intracranial-hypertension, optic-disc-drusen, white-dot-syndromes]
    lookAlikeIds: [plate-field-cecocentral, plate-field-normal, plate-field-bitemporal-hemianopia]
    normalPlateId: plate-field-normal
    body: |
      - A swollen disc displaces and lifts the retina around it. Acuity stays normal until late, so papilledema is followed with fields.
      - Added inferonasal loss or constriction means that axons are being damaged.
      - With a flat disc, look for peripapillary atrophy or, if there are photopsias, an outer retinal disease such as multiple evanescent white dot syndrome.

  - id: plate-field-bitemporal-hemianopia
    title: Bitemporal hemianopia
    summary: Both temporal fields are lost up to the vertical meridian, most densely above, from compression of the optic chiasm.
    aliases: [bitemporal hemianopsia, chiasmal field defect, chiasmal syndrome, pituitary field defect]
    tags: [neuro-ophthalmology, hemianopia, perimetry]
    region: visualPathway
    eye: OU
    conditionIds: [chiasmal-compression-and-pituitary-apoplexy]
    lookAlikeIds:
      [plate-field-homonymous-hemianopia, plate-field-superior-quadrantanopia, plate-field-enlarged-blind-spot]
    normalPlateId: plate-field-normal
    body: |
      - Nasal retinal fibers, which serve the temporal fields, cross in the chiasm. Order an MRI of the sella with contrast.
      - A pituitary adenoma presses from below and takes the upper fields first. A craniopharyngioma often presses from above and takes the lower fields.
      - Sudden loss with headache or ophthalmoplegia suggests pituitary apoplexy, an emergency.

  - id: plate-field-homonymous-hemianopia
    title: Homonymous hemianopia
    summary: The right half of the field is lost in both eyes, from a lesion of the left visual pathway behind the chiasm.
    aliases: [right homonymous hemianopia, homonymous hemianopsia, retrochiasmal field defect]
    tags: [neuro-ophthalmology, hemianopia, stroke, perimetry]
    region: visualPathway
    eye: OU
    conditionIds: [homonymous-hemianopia]
    lookAlikeIds: [plate-field-bitemporal-hemianopia, plate-field-superior-quadrantanopia, plate-field-altitudinal]
    normalPlateId: plate-field-normal
    body: |
      - A complete hemianopia gives the side of the lesion but not its site. In an incomplete one, congruity and macular sparing favor the occipital lobe.
      - Acuity is normal with a one-sided lesion. An afferent pupillary defect in the eye with temporal loss points to the optic tract.
      - Stroke is the most common cause in adults, so a sudden hemianopia needs emergency evaluation.

  - id: plate-field-superior-quadrantanopia
    title: Superior quadrantanopia
    summary: The upper left quadrant is lost in both eyes, from a lesion of Meyer loop in the right temporal lobe.
    aliases: [pie in the sky, homonymous superior quadrantanopia, quadrantanopsia, Meyer loop lesion]
    tags: [neuro-ophthalmology, hemianopia, perimetry]
    region: visualPathway
    eye: OU
    conditionIds: [homonymous-hemianopia]
    lookAlikeIds: [plate-field-homonymous-hemianopia, plate-field-bitemporal-hemianopia, plate-field-nasal-step]
    normalPlateId: plate-field-normal
    body: |
      - Fibers for the upper field loop forward through the opposite temporal lobe. Those for the lower field pass through the parietal lobe.
      - A congruous defect with a sharp horizontal border favors the occipital cortex below the calcarine fissure. Either pattern needs neuroimaging.
      - Read the two eyes together: alone, the right eye's nasal defect could pass for glaucoma.

  - id: plate-field-ring-scotoma
    title: Ring scotoma
    summary: A 10-2 field of the right eye shows a ring of parafoveal loss around spared fixation, from hydroxychloroquine toxicity.
    aliases: [parafoveal ring scotoma, annular scotoma, 10-2, Plaquenil visual field]
    tags: [drug toxicity, perimetry]
    region: macula
    conditionIds: [hydroxychloroquine-retinopathy]
    calculatorIds: [hydroxychloroquine]
    lookAlikeIds: [plate-field-arcuate, plate-field-advanced-constriction, plate-field-cecocentral]
    normalPlateId: plate-field-normal
    body: |
      - Toxicity begins as a few depressed points 2° to 6° from fixation, often superonasal. Repeat the test and compare it with OCT rather than waiting for a ring.
      - Check the scale: this plot spans 10° from fixation. The ring of retinitis pigmentosa starts much farther out, in the midperiphery.
      - In patients of Asian ancestry the loss is often outside the central 10°, so add a 24-2 or 30-2.
