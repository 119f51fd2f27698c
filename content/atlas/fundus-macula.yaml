updated: '2027-01-09'
modality: fundus
region: macula
normalPlateId: plate-normal-fundus
items:
  - id: plate-soft-drusen
    title: Soft drusen in intermediate AMD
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
    title: Geographic atrophy in dry AMD
    summary: A sharply bordered patch of RPE loss exposes the choroidal vessels, with drusen around it.
    aliases: [GA, advanced dry AMD, atrophic AMD]
    tags: [macular degeneration, atrophy, drusen]
    eye: OS
    conditionIds: [dry-age-related-macular-degeneration]
    lookAlikeIds: [plate-stargardt-flecks, plate-bulls-eye-maculopathy, plate-vitelliform-lesion]
    body: |
      - Atrophy often starts beside the fovea and reaches it late, so reading can fail while letter acuity is still good.
      - The patch is dark on autofluorescence, which is the usual way to measure its growth.
      - New blood, fluid or distortion means neovascularization, which can arise in an eye with atrophy.

  - id: plate-submacular-hemorrhage
    title: Submacular hemorrhage
    summary: Blood lies under the retina and the RPE of the macula, with drusen and lipid nearby, in neovascular AMD.
    aliases: [subretinal hemorrhage, submacular haemorrhage, wet AMD]
    tags: [macular degeneration, hemorrhage, neovascularization]
    eye: OD
    conditionIds: [neovascular-age-related-macular-degeneration]
    lookAlikeIds: [plate-pdr, plate-choroidal-melanoma]
    body: |
      - Retinal vessels run over subretinal blood. Preretinal blood hides them.
      - Other causes are polypoidal choroidal vasculopathy, a ruptured macroaneurysm, choroidal rupture and high myopia.
      - Thick blood damages photoreceptors within days. Refer within 24 hours for anti-VEGF treatment and possible displacement.

  - id: plate-bulls-eye-maculopathy
    title: Bull's-eye maculopathy
    summary: A ring of RPE atrophy surrounds a dark, spared fovea in advanced hydroxychloroquine toxicity.
    aliases: [hydroxychloroquine toxicity, Plaquenil toxicity, chloroquine retinopathy]
    tags: [drug toxicity, atrophy]
    eye: OS
    conditionIds: [hydroxychloroquine-retinopathy]
    calculatorIds: [hydroxychloroquine]
    lookAlikeIds: [plate-stargardt-flecks, plate-geographic-atrophy]
    body: |
      - A visible ring is late, irreversible damage that can progress after the drug is stopped. OCT and visual fields find toxicity earlier.
      - In patients of Asian ancestry, damage often begins farther out, near the arcades, and a 10-2 field can miss it.
      - Stargardt disease and cone dystrophy produce the same pattern.

  - id: plate-stargardt-flecks
    title: Stargardt disease
    summary: Yellow pisciform flecks are scattered over the posterior pole around a beaten-bronze macula.
    aliases: [Stargardt flecks, fundus flavimaculatus, pisciform flecks, ABCA4 retinopathy]
    tags: [dystrophy, atrophy]
    eye: OD
    conditionIds: [stargardt-disease]
    lookAlikeIds: [plate-soft-drusen, plate-bulls-eye-maculopathy, plate-geographic-atrophy]
    body: |
      - Flecks are elongated and angular, while drusen are round. The retina next to the disc is typically spared.
      - Lipofuscin makes the flecks bright on autofluorescence and often gives a dark choroid on angiography.
      - Most cases are recessive, from ABCA4 variants. Vision can fall before the fundus changes. Advise against vitamin A supplements.

  - id: plate-vitelliform-lesion
    title: Vitelliform lesion
    summary: A round, yellow dome about one disc diameter wide lies under the fovea in Best disease.
    aliases: [Best disease, egg-yolk lesion, Best vitelliform macular dystrophy]
    tags: [dystrophy]
    eye: OS
    conditionIds: [best-disease]
    lookAlikeIds: [plate-soft-drusen, plate-geographic-atrophy, plate-toxoplasmosis]
    body: |
      - Acuity is often near normal at the egg-yolk stage. It falls as the material breaks up and the macula atrophies.
      - Best disease is usually dominant (BEST1). The electro-oculogram is abnormal while the full-field ERG is normal.
      - Adult-onset lesions are smaller and appear in middle age or later. In either form, blood suggests neovascularization.
