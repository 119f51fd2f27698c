updated: '2027-01-09'
modality: slitLamp
region: irisAndPupil
eye: OU
normalPlateId: plate-normal-eye
items:
  - id: plate-horner-syndrome
    title: Horner syndrome
    summary: Mild ptosis and a small pupil in the left eye. The anisocoria is slight in room light (top) and obvious after a few seconds in dim light (bottom).
    aliases: [Horner's syndrome, oculosympathetic palsy, ptosis and miosis, dilation lag]
    tags: [pupil, ptosis, anisocoria, neuro-ophthalmology]
    conditionIds: [horner-syndrome]
    lookAlikeIds: [plate-third-nerve-palsy, plate-ciliary-flush]
    body: |
      - Anisocoria that grows in the dark means that the smaller pupil is the abnormal one. Both pupils still constrict to light, and eye movements are full.
      - Apraclonidine reverses the anisocoria, but the test can be falsely negative in the first days and is unsafe under age 2.
      - An acute or painful Horner syndrome needs emergency CT or MR angiography of the head and neck for carotid dissection.

  - id: plate-third-nerve-palsy
    title: Third nerve palsy
    summary: The right eye has ptosis and a dilated pupil. It rests down and out when looking ahead (top) and fails to adduct on left gaze (bottom).
    aliases: [oculomotor nerve palsy, CN III palsy, down and out eye, blown pupil]
    tags: [pupil, ptosis, anisocoria, neuro-ophthalmology, emergency]
    conditionIds: [third-nerve-palsy]
    lookAlikeIds: [plate-horner-syndrome, plate-acute-angle-closure]
    body: |
      - A new third nerve palsy needs emergency CT or MR angiography for a posterior communicating artery aneurysm. A normal pupil does not exclude one when the palsy is partial.
      - The ptosis is on the side of the larger pupil, and the anisocoria is greatest in bright light. In Horner syndrome it is on the side of the smaller pupil.
      - Ptosis can be complete and hide the double vision, so lift the lid and test the movements.

  - id: plate-leukocoria
    title: Leukocoria
    summary: A white left pupil from retinoblastoma, in room light (top) and on the red reflex test in a dim room (bottom).
    aliases: [white pupil, leucocoria, white reflex, cat's eye reflex, abnormal red reflex]
    tags: [pupil, pediatrics, tumor]
    conditionIds: [retinoblastoma, congenital-cataract, coats-disease]
    calculatorIds: [retinoblastoma]
    lookAlikeIds: [plate-cortical-cataract, plate-corneal-ulcer, plate-nuclear-cataract]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - A white pupil in a child is retinoblastoma until proved otherwise. Arrange an urgent dilated examination, even if it was seen only in a photograph.
      - Other causes include cataract, Coats disease, persistent fetal vasculature, retinopathy of prematurity and toxocariasis.
      - View both pupils at once through a direct ophthalmoscope at arm's length. Any difference in color or brightness is abnormal.
