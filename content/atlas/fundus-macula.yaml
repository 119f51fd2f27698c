updated: '2027-01-09'
modality: fundus
region: macula
normalPlateId: plate-normal-fundus
items:
  - id: plate-soft-drusen
    title: Soft drusen
    summary: Large, partly confluent drusen and clumps of pigment in intermediate age-related macular degeneration.
    aliases: [intermediate AMD, dry AMD, large drusen, ARMD]
    tags: [macular degeneration, drusen]
    eye: OD
    conditionIds: [dry-age-related-macular-degeneration]
    lookAlikeIds: [plate-stargardt-flecks, plate-circinate-exudates, plate-geographic-atrophy]
    nextGradeId: plate-geographic-atrophy
    body: |
      - A large druse is over 125 µm, about the width of a major vein at the disc margin. One is enough for intermediate AMD.
      - Large drusen and pigment changes in both eyes carry about a 50% risk of late AMD within 5 years.
      - Drusen lie under the RPE and look dull and round. Hard exudates lie in the retina and look bright and angular.

  - id: plate-geographic-atrophy
    title: Geographic atrophy
    summary: A sharply bordered patch of RPE loss exposes the choroidal vessels, with drusen around it.
    aliases: [GA, advanced dry AMD, atrophic AMD]
    tags: [macular degeneration, atrophy, drusen]
    eye: OD
    conditionIds: [dry-age-related-macular-degeneration]
    lookAlikeIds: [plate-stargardt-flecks, plate-bulls-eye-maculopathy, plate-vitelliform-lesion]
    body: |
      - Atrophy often starts beside the fovea and reaches it late, so reading can fail while letter acuity is still good.
      - The patch is dark on autofluorescence, which is the usual way to measure its growth.
      - New blood, fluid or distortion means neovascularization, which can arise in an eye with atrophy.
