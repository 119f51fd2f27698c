updated: 2027-01-09
modality: oct
region: macula
eye: OD
items:
  - id: plate-oct-normal
    title: Normal macula
    summary: A horizontal B-scan through the fovea, with a smooth pit, distinct layers and continuous outer bands. The nasal side is on the right.
    aliases: [normal OCT, normal macular OCT, OCT layers, optical coherence tomography]
    tags: [normal, anatomy]
    lookAlikeIds: [plate-oct-hydroxychloroquine, plate-oct-crao, plate-oct-drusen]
    body: |
      - Nerve fiber and plexiform layers are bright, and nuclear layers are dark. The nerve fiber layer thickens toward the disc, which tells you the eye.
      - Trace the four outer bands across every scan: external limiting membrane, ellipsoid zone, interdigitation zone and RPE. Breaks under the fovea explain lost acuity.
      - Depth is stretched about threefold, as on most instruments, so every slope looks steeper than it is.

  - id: plate-oct-drusen
    title: Soft drusen
    summary: Rounded deposits of medium reflectivity lift the RPE off Bruch membrane in intermediate age-related macular degeneration. There is no fluid.
    aliases: [drusen OCT, intermediate AMD, dry AMD, nonexudative AMD]
    tags: [macular degeneration, drusen]
    conditionIds: [dry-age-related-macular-degeneration]
    lookAlikeIds: [plate-oct-pigment-epithelial-detachment, plate-oct-neovascular-amd, plate-oct-geographic-atrophy]
    normalPlateId: plate-oct-normal
    nextGradeId: plate-oct-geographic-atrophy
    body: |
      - Drusen lie beneath the RPE. Deposits on top of it are reticular pseudodrusen (subretinal drusenoid deposits).
      - A druse wider than 125 µm is large and marks intermediate AMD. Hyperreflective foci above drusen raise the risk of atrophy.
      - A broad, shallow, irregular RPE elevation (the double-layer sign) can hide new vessels even when there is no fluid.

  - id: plate-oct-pigment-epithelial-detachment
    title: Serous pigment epithelial detachment
    summary: A smooth, steep dome of RPE stands over an optically empty space, with Bruch membrane flat beneath it and the retina draped on top.
    aliases: [PED, serous PED, RPE detachment]
    tags: [macular degeneration, fluid]
    conditionIds: [neovascular-age-related-macular-degeneration, central-serous-chorioretinopathy]
    lookAlikeIds: [plate-oct-central-serous, plate-oct-drusen, plate-oct-neovascular-amd]
    normalPlateId: plate-oct-normal
    body: |
      - Follow the thickest bright band: it is the roof of a PED, but the floor of subretinal fluid.
      - The contents give the type: dark is serous, evenly gray is drusenoid, and layered or mixed is fibrovascular.
      - A notch in the dome or fluid beside it suggests neovascularization. Tall vascularized PEDs are at risk of an RPE tear.

  - id: plate-oct-neovascular-amd
    title: Neovascular AMD
    summary: An irregular fibrovascular pigment epithelial detachment, with hyperreflective material above it, subretinal fluid and intraretinal cysts.
    aliases: [wet AMD, nAMD, exudative AMD, choroidal neovascularization, CNV, macular neovascularization, SHRM]
    tags: [macular degeneration, neovascularization, fluid]
    conditionIds: [neovascular-age-related-macular-degeneration]
    lookAlikeIds: [plate-oct-pigment-epithelial-detachment, plate-oct-central-serous, plate-oct-drusen]
    normalPlateId: plate-oct-normal
    body: |
      - Type 1 neovascularization grows beneath the RPE, type 2 above it, and type 3 starts within the retina.
      - Name each compartment at every visit: intraretinal, subretinal and sub-RPE. New or increasing fluid indicates activity and guides the anti-VEGF interval.
      - Subretinal hyperreflective material with an indistinct edge suggests active exudation; dense, sharply outlined material suggests fibrosis.

  - id: plate-oct-geographic-atrophy
    version: 2
    title: Geographic atrophy
    summary: The RPE and photoreceptors are lost across the fovea, and a sharply bordered column of light passes into a thin choroid.
    aliases: [GA, cRORA, complete RPE and outer retinal atrophy, advanced dry AMD]
    tags: [macular degeneration, atrophy]
    conditionIds: [dry-age-related-macular-degeneration]
    lookAlikeIds: [plate-oct-hydroxychloroquine, plate-oct-drusen, plate-oct-lamellar-hole]
    normalPlateId: plate-oct-normal
    body: |
      - Complete RPE and outer retinal atrophy needs hypertransmission and RPE loss at least 250 µm wide, with photoreceptor loss above and no RPE tear.
      - The thin line that crosses the lesion is Bruch membrane, not surviving RPE.
      - Atrophy usually starts beside the fovea, so reading can fail while acuity is still good. Here the center is involved.

  - id: plate-oct-diabetic-macular-edema
    version: 2
    title: Diabetic macular edema
    summary: Asymmetric, center-involving thickening with cysts of mixed size, hyperreflective foci and a clump of hard exudate at the temporal edge.
    aliases: [DME, DMO, diabetic macular oedema, center-involved DME, diabetic cystoid macular edema]
    tags: [diabetes, macular edema, fluid]
    conditionIds: [diabetic-macular-edema]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-oct-cystoid-macular-edema, plate-oct-neovascular-amd, plate-oct-vitreomacular-traction]
    normalPlateId: plate-oct-normal
    body: |
      - Edema is center-involving when it thickens the central 1 mm subfield. That finding and the acuity decide whether to inject.
      - Exudates, hyperreflective foci and asymmetry favor diabetic edema over postoperative cystoid edema.
      - Disorganized inner layers or a broken ellipsoid zone predict limited recovery even after the fluid clears.

  - id: plate-oct-cystoid-macular-edema
    title: Cystoid macular edema
    summary: Cysts in the inner nuclear and Henle fiber layers fill the foveal pit symmetrically, above a small pocket of subfoveal fluid.
    aliases: [CME, CMO, cystoid macular oedema, Irvine-Gass syndrome, pseudophakic macular edema]
    tags: [macular edema, fluid, postoperative]
    conditionIds: [cystoid-macular-edema]
    lookAlikeIds: [plate-oct-diabetic-macular-edema, plate-oct-vitreomacular-traction, plate-oct-central-serous]
    normalPlateId: plate-oct-normal
    body: |
      - Central, symmetric cysts over a normal RPE are typical after cataract surgery, with a peak at about 4 to 6 weeks.
      - Uveitis, vein occlusion and retinitis pigmentosa can look the same, so examine the whole eye.
      - Cysts that do not leak on angiography suggest taxanes, niacin or X-linked retinoschisis.

  - id: plate-oct-central-serous
    version: 2
    title: Central serous chorioretinopathy
    summary: A clear dome of subretinal fluid lifts the fovea, over a small pigment epithelial detachment and a thick choroid.
    aliases: [CSC, CSCR, CSR, central serous retinopathy, pachychoroid]
    tags: [fluid, choroid]
    conditionIds: [central-serous-chorioretinopathy]
    lookAlikeIds: [plate-oct-pigment-epithelial-detachment, plate-oct-macula-off-detachment, plate-oct-neovascular-amd]
    normalPlateId: plate-oct-normal
    body: |
      - The detached retina keeps its layers and its pit, without cysts. The outer segments lengthen as the fluid persists.
      - Enhanced-depth imaging shows a thick choroid, often in both eyes. Ask about corticosteroids by every route.
      - A flat, irregular PED with gray contents suggests secondary neovascularization.

  - id: plate-oct-epiretinal-membrane
    title: Epiretinal membrane
    summary: A bright, taut membrane bridges folds in the inner retina. The macula is thickened and the foveal pit is lost.
    aliases: [ERM, macular pucker, cellophane maculopathy, preretinal fibrosis]
    tags: [vitreoretinal interface, traction]
    conditionIds: [epiretinal-membrane]
    lookAlikeIds: [plate-oct-vitreomacular-traction, plate-oct-lamellar-hole, plate-oct-cystoid-macular-edema]
    normalPlateId: plate-oct-normal
    body: |
      - A membrane touches the retina at many points and wrinkles it. A detached posterior hyaloid is fainter and arcs smoothly above the surface.
      - Inner layers that run across the fovea (ectopic inner foveal layers) mark an advanced stage and poorer acuity after peeling.
      - Distortion and loss of function decide on surgery, rather than thickness alone.

  - id: plate-oct-vitreomacular-traction
    title: Vitreomacular traction
    summary: The posterior hyaloid has separated around the fovea but still holds its center, which is tented and split by a pseudocyst.
    aliases: [VMT, vitreofoveal traction, impending macular hole]
    tags: [vitreoretinal interface, traction]
    conditionIds: [macular-hole-and-vitreomacular-traction]
    lookAlikeIds: [plate-oct-epiretinal-membrane, plate-oct-macular-hole, plate-oct-cystoid-macular-edema]
    normalPlateId: plate-oct-normal
    body: |
      - Attachment with a normal foveal contour is adhesion, a normal stage of vitreous separation. It is traction only when the fovea is distorted.
      - An attachment of 1,500 µm or less is focal, and is more likely than a broad one to release by itself.
      - Review every scan through the fovea, since a small full-thickness hole can lie between two lines.

  - id: plate-oct-macular-hole
    title: Full-thickness macular hole
    summary: A foveal defect runs from the inner surface to the RPE. Its edges are raised and cystic, and an operculum hangs on the detached hyaloid.
    aliases: [FTMH, macular hole, idiopathic macular hole]
    tags: [vitreoretinal interface, macular hole]
    conditionIds: [macular-hole-and-vitreomacular-traction]
    lookAlikeIds: [plate-oct-lamellar-hole, plate-oct-vitreomacular-traction, plate-oct-cystoid-macular-edema]
    normalPlateId: plate-oct-normal
    body: |
      - Measure the narrowest width, parallel to the RPE: up to 250 µm is small, up to 400 µm is medium, and wider is large.
      - Smaller and more recent holes close more often and see better after vitrectomy, so refer promptly.
      - Scan the fellow eye. It is at risk while its vitreous is still attached at the fovea.

  - id: plate-oct-lamellar-hole
    title: Lamellar macular hole
    summary: A partial-thickness foveal cavity with undermined edges, a central bump of spared tissue and epiretinal proliferation on its rim.
    aliases: [LMH, partial-thickness macular hole, degenerative lamellar hole]
    tags: [vitreoretinal interface, macular hole]
    conditionIds: [macular-hole-and-vitreomacular-traction, epiretinal-membrane]
    lookAlikeIds: [plate-oct-macular-hole, plate-oct-epiretinal-membrane, plate-oct-vitreomacular-traction]
    normalPlateId: plate-oct-normal
    body: |
      - The diagnosis needs an irregular foveal contour, a cavity with undermined edges and apparent loss of tissue.
      - Outer retina still covers the RPE, unlike in a full-thickness hole. The state of the ellipsoid zone tracks acuity.
      - A pseudohole has steep walls drawn in by an epiretinal membrane, with no undermining and no tissue loss.

  - id: plate-oct-macula-off-detachment
    title: Macula-off retinal detachment
    summary: Subretinal fluid enters from the temporal periphery and lifts the fovea. The detached retina is swollen and its outer surface is corrugated.
    aliases: [mac-off RD, fovea-off detachment, rhegmatogenous retinal detachment, RRD]
    tags: [retinal detachment, fluid]
    conditionIds: [rhegmatogenous-retinal-detachment]
    lookAlikeIds: [plate-oct-central-serous, plate-oct-pigment-epithelial-detachment]
    normalPlateId: plate-oct-normal
    body: |
      - Fluid that deepens toward the edge of the scan, with outer corrugations, points to a retinal break rather than central serous chorioretinopathy. Examine the periphery.
      - A detachment leaves the RPE bare. In retinoschisis the split is within the retina and an outer leaf stays on the RPE.
      - Visual recovery declines with each day that the fovea is off, so contact a retinal surgeon the same day.

  - id: plate-oct-crao
    title: Acute central retinal artery occlusion
    summary: The inner retina is thick and hyperreflective on both sides of the fovea, and shadows the outer layers everywhere except at the foveola.
    aliases: [CRAO, inner retinal ischemia, inner retinal hyperreflectivity, eye stroke]
    tags: [vascular occlusion, ischemia, emergency]
    conditionIds: [central-retinal-artery-occlusion]
    lookAlikeIds: [plate-oct-normal, plate-oct-epiretinal-membrane, plate-oct-diabetic-macular-edema]
    normalPlateId: plate-oct-normal
    body: |
      - The swelling is intracellular, so the inner retina is bright and has no cysts. OCT can show it while the fundus still looks nearly normal.
      - This is a stroke. Send the patient for emergency evaluation without waiting for imaging of the eye, and exclude giant cell arteritis after age 50.
      - Over the following weeks the inner layers atrophy, while the outer retina, supplied by the choroid, survives.

  - id: plate-oct-hydroxychloroquine
    title: Hydroxychloroquine retinopathy
    summary: The ellipsoid zone is lost and the outer nuclear layer is thin on both sides of a spared fovea, which gives the flying saucer sign.
    aliases: [flying saucer sign, Plaquenil toxicity, HCQ toxicity, chloroquine retinopathy]
    tags: [drug toxicity, atrophy]
    conditionIds: [hydroxychloroquine-retinopathy]
    calculatorIds: [hydroxychloroquine]
    lookAlikeIds: [plate-oct-geographic-atrophy, plate-oct-normal]
    normalPlateId: plate-oct-normal
    body: |
      - Parafoveal thinning of the outer nuclear layer comes first. The flying saucer sign is established damage.
      - Screening aims to find toxicity before the RPE is involved; after that, loss can progress for years off the drug.
      - In patients of Asian ancestry the damage is often near the arcades, so use wider scans and fields.

  - id: plate-oct-normal-rnfl
    title: Normal nerve fiber layer
    summary: A circular scan around the disc, unrolled from temporal through superior, nasal and inferior (TSNIT). The double-humped profile stays in the green band.
    aliases:
      [normal RNFL, TSNIT, circumpapillary OCT, peripapillary retinal nerve fiber layer, retinal nerve fibre layer]
    tags: [normal, nerve fiber layer]
    region: opticNerve
    lookAlikeIds: [plate-oct-glaucomatous-rnfl, plate-oct-normal]
    body: |
      - The arcuate bundles make the superior and inferior peaks. Green is the 5th to 95th percentile for age, yellow is below the 5th and red is below the 1st.
      - Check signal strength, centration and both segmentation lines before reading the colors.
      - Green does not exclude glaucoma: an eye can lose many fibers and stay in range. Compare with the fellow eye and with earlier scans.

  - id: plate-oct-glaucomatous-rnfl
    title: Glaucomatous nerve fiber layer loss
    summary: The inferotemporal nerve fiber layer is thin on the circular scan, and the inferior peak of the TSNIT profile has fallen into the red band.
    aliases: [RNFL thinning, RNFL defect, glaucoma OCT, abnormal TSNIT]
    tags: [glaucoma, nerve fiber layer]
    region: opticNerve
    conditionIds: [primary-open-angle-glaucoma, normal-tension-glaucoma]
    lookAlikeIds: [plate-oct-normal-rnfl, plate-oct-crao]
    normalPlateId: plate-oct-normal-rnfl
    body: |
      - Glaucoma thins the inferotemporal and superotemporal bundles first. Inferior loss predicts a superior nasal step or arcuate scotoma.
      - In myopia the peaks shift temporally and can be flagged red without any loss. An old artery occlusion or ischemic optic neuropathy also thins the layer.
      - Thickness levels off at about 40 to 60 µm, depending on the instrument, because glia and vessels remain. Follow advanced disease with fields.
