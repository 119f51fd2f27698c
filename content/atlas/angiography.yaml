updated: '2027-01-09'
modality: angiography
region: macula
items:
  - id: plate-normal-angiogram
    title: Normal fluorescein angiogram
    summary: In the venous phase, dye fills the arteries, capillaries and veins around a dark fovea, and none escapes.
    aliases: [normal FA, FFA, IVFA, foveal avascular zone, FAZ]
    tags: [normal]
    region: retina
    eye: OD
    lookAlikeIds: [plate-capillary-nonperfusion, plate-petaloid-leak]
    body: |
      - Dye reaches the choroid about 10 to 15 seconds after injection and the arteries a second or two later. The veins are full by about 30 seconds.
      - The fovea is dark because it has no capillaries and because xanthophyll and taller RPE cells block the choroid.
      - Healthy retinal vessels and RPE hold the dye in. Leakage is brightness that grows and blurs over time.

  - id: plate-smokestack-leak
    title: Smokestack leak
    summary: Dye rises from a pinpoint RPE leak and spreads under the roof of a serous detachment in central serous chorioretinopathy.
    aliases: [smokestack sign, central serous angiogram, CSC, CSR]
    tags: [leakage, fluid]
    normalPlateId: plate-normal-angiogram
    eye: OD
    conditionIds: [central-serous-chorioretinopathy]
    lookAlikeIds: [plate-petaloid-leak, plate-capillary-nonperfusion]
    body: |
      - The smokestack is classic but occurs in only about 10% to 20% of cases. An evenly enlarging inkblot is more common.
      - Convection and differences in density carry the dye upward through the subretinal fluid.
      - Ask about corticosteroids by any route. Most acute episodes resolve within 3 to 4 months.

  - id: plate-petaloid-leak
    version: 2
    title: Petaloid leak
    summary: In the late phase, dye pools in a flower pattern at the fovea and the disc leaks, in cystoid macular edema after cataract surgery.
    aliases: [petalloid leakage, flower-petal pattern, Irvine-Gass syndrome, CME angiogram]
    tags: [leakage, macular edema]
    normalPlateId: plate-normal-angiogram
    eye: OS
    conditionIds: [cystoid-macular-edema]
    lookAlikeIds: [plate-smokestack-leak, plate-normal-angiogram]
    body: |
      - Perifoveal capillaries leak early. By 5 to 10 minutes the dye fills cysts between the radial fibers of Henle's layer.
      - A leaking disc favors postoperative or uveitic edema over diabetic edema.
      - Cysts on OCT that do not leak suggest X-linked retinoschisis, niacin, taxanes or some retinitis pigmentosa.

  - id: plate-capillary-nonperfusion
    title: Capillary nonperfusion
    summary: Dark areas of capillary dropout, with leaking new vessels at their border, in proliferative diabetic retinopathy.
    aliases: [capillary dropout, retinal ischemia, NVE, neovascularization elsewhere]
    tags: [diabetes, ischemia, neovascularization, leakage]
    region: retina
    normalPlateId: plate-normal-angiogram
    eye: OD
    conditionIds: [proliferative-diabetic-retinopathy]
    calculatorIds: [diabeticRetinopathy]
    lookAlikeIds: [plate-normal-angiogram, plate-petaloid-leak]
    body: |
      - A dark area is either unfilled or blocked. Blockage matches blood or pigment on the color photograph, and nonperfusion does not.
      - New vessels sprout where perfused retina meets ischemic retina, and they leak early and profusely.
      - Vein occlusion, sickle cell disease, radiation and occlusive vasculitis cause the same dropout.
