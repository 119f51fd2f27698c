# The source of the recordings, in display order. docs/camera-and-media.md describes the format.
- id: grading-diabetic-retinopathy
  kind: video
  title: Grading diabetic retinopathy
  summary: From the first microaneurysm to new vessels, with the 4-2-1 rule.
  thumbnailKey: plate-pdr-thumbnail.webp
  scenes:
    - plate: plate-mild-npdr
      heading: Mild NPDR
      cues:
        - text: Diabetic retinopathy is graded by the worst finding in each eye.
        - text: Mild nonproliferative disease means microaneurysms only.
          label: Microaneurysms
    - plate: plate-moderate-npdr
      heading: Moderate NPDR
      cues:
        - text: Moderate disease is more than microaneurysms, but less than severe.
        - text: Look for dot and blot hemorrhages, deep in the retina.
          label: Blot hemorrhage
        - text: Hard exudates are waxy and yellow, with sharp edges.
          label: Hard exudates
        - text: Cotton-wool spots are white and fluffy.
          label: Cotton-wool spot
    - plate: plate-severe-npdr
      heading: Severe NPDR
      cues:
        - text: Severe disease meets any one part of the 4-2-1 rule, with no new vessels.
          speech: Severe disease meets any one part of the four two one rule, with no new vessels.
        - text: More than 20 intraretinal hemorrhages in each of four quadrants.
          label: Hemorrhages in four quadrants
        - text: Definite venous beading in two or more quadrants.
          label: Venous beading
        - text: Or prominent intraretinal microvascular abnormalities in at least one.
          label: IRMA
    - plate: plate-pdr
      heading: Proliferative DR
      cues:
        - text: Two findings define proliferative disease. Either one is enough.
        - text: The first is new vessels, at the disc or elsewhere.
          label: New vessels at the disc (NVD)
        - text: The second is preretinal or vitreous hemorrhage.
          label: Boat-shaped preretinal hemorrhage
        - text: Grade macular edema separately. It can occur at any stage.

- id: reading-a-macular-oct
  kind: video
  title: Reading a macular OCT
  summary: The normal landmarks, then what lies within the retina, under it and under the RPE.
  thumbnailKey: plate-oct-central-serous-thumbnail.webp
  scenes:
    - plate: plate-oct-normal
      heading: Normal macula
      cues:
        - text: Review every scan in the same order, from the vitreous down to the choroid.
        - text: Start with the surface. A healthy fovea has a smooth, central pit.
          label: Foveal pit
        - text: The bright nerve fiber layer is thickest on the nasal side.
          label: Nerve fiber layer
          marker: pointer
        - text: An unbroken ellipsoid zone is a sign of healthy photoreceptors.
          label: Ellipsoid zone
          marker: pointer
        - text: Below it, the pigment epithelium should be flat and continuous.
          label: RPE and Bruch membrane
          marker: pointer
    - plate: plate-oct-diabetic-macular-edema
      heading: Diabetic macular edema
      cues:
        - text: Next, look for fluid, which is dark, and name its level.
        - text: Intraretinal fluid forms cysts, as in this diabetic macular edema.
          label: Center-involving cysts
        - text: Hard exudates are bright, and cast shadows.
          label: Hard exudates
    - plate: plate-oct-central-serous
      heading: Central serous chorioretinopathy
      cues:
        - text: Subretinal fluid lifts the retina off the pigment epithelium.
          label: Subretinal fluid
        - text: With a thick choroid, think of central serous chorioretinopathy.
          label: Thick choroid
    - plate: plate-oct-drusen
      heading: Drusen
      cues:
        - text: Drusen are gray mounds under the pigment epithelium.
          label: Confluent soft drusen
    - plate: plate-oct-neovascular-amd
      heading: Neovascular AMD
      cues:
        - text: An irregular elevation with mixed contents suggests new vessels.
          label: Fibrovascular PED
        - text: New fluid in an eye with macular degeneration needs urgent referral.

- id: fluorescein-staining-patterns
  kind: video
  title: Fluorescein staining patterns
  summary: Six corneal patterns under cobalt blue light, and what each one points to.
  thumbnailKey: plate-dendrite-thumbnail.webp
  scenes:
    - plate: plate-punctate-erosions
      heading: Punctate erosions
      cues:
        - text: Under blue light, fluorescein glows green where the epithelium is damaged.
        - text: A low band of punctate erosions suggests exposure. Check lid closure.
          label: Inferior band
    - plate: plate-corneal-abrasion
      heading: Corneal abrasion
      cues:
        - text: An abrasion is a solid patch with a sharp border.
          label: Epithelial defect
        - text: Look again in white light. An infiltrate under it suggests infection.
    - plate: plate-foreign-body-tracks
      heading: Foreign body tracks
      cues:
        - text: Fine vertical scratches point to a particle under the upper lid.
          label: Vertical scratches
        - text: Evert the lid to find it.
    - plate: plate-dendrite
      heading: Herpes simplex dendrite
      cues:
        - text: Herpes simplex makes a branching ulcer that stains brightly.
        - text: Each branch ends in a terminal bulb.
          label: Terminal bulb
        - text: Treat with an antiviral, and avoid steroid drops while the ulcer is active.
    - plate: plate-pseudodendrite
      heading: Zoster pseudodendrite
      cues:
        - text: The pseudodendrite of zoster is raised, and stains poorly.
        - text: Its ends taper, with no bulbs.
          label: Tapered end
    - plate: plate-seidel-sign
      heading: Seidel sign
      cues:
        - text: In the Seidel test, leaking aqueous dilutes dark dye into a green stream.
          label: Stream of diluted dye
        - text: After trauma, this is an open globe. Shield the eye and refer at once.

- id: chemical-injury-first-steps
  kind: audio
  title: 'Chemical injury: the first hour'
  summary: Irrigation, the pH end point, and the signs that grade the burn.
  scenes:
    - cues:
        - text: In a chemical eye injury, treatment comes before the history and the examination.
        - text: Irrigate at once, with saline, lactated Ringer solution, or tap water.
        - text: Run at least 2 liters, over 30 minutes. Never try to neutralize the chemical.
        - text: Meanwhile, give an anesthetic drop and remove any contact lens.
        - text: Evert both lids, and sweep particles from the fornices.
        - text: Pause for 5 minutes, then test the pH. Keep irrigating until it is between 7 and 7.4.
          speech: Pause for five minutes, then test the P H. Keep irrigating until it is between seven, and seven point four.
        - text: Check again 30 minutes later. A value that drifts up again suggests a retained particle.
        - text: Then note the epithelial defect, corneal haze, clock hours of limbal ischemia, and the pressure.
        - text: A white eye may be ischemic, and is then worse than a red one.
        - text: Any haze or ischemia needs a cornea specialist the same day.

- id: giant-cell-arteritis-essentials
  kind: audio
  title: Giant cell arteritis essentials
  summary: When to suspect it, what to draw, and why steroids come before the biopsy.
  scenes:
    - cues:
        - text: Think of giant cell arteritis from age 50, with sudden or transient visual loss, diplopia, or a new headache.
        - text: Jaw pain that builds with chewing is the most predictive symptom.
        - text: But about one in five patients with visual loss has no systemic symptoms.
        - text: The classic sign is a chalk-white, swollen disc, with profound loss of vision.
        - text: Draw a sedimentation rate, C-reactive protein, and a platelet count. Normal results do not exclude it.
        - text: If suspicion is high, treat without waiting.
        - text: With visual symptoms, give intravenous methylprednisolone, 1 gram daily, for 3 days, then oral prednisone.
        - text: Without visual symptoms, give oral prednisone, 40 to 60 milligrams daily.
        - text: Arrange a temporal artery biopsy within 2 weeks, or expert ultrasound within days. Never hold steroids for either.
        - text: Lost vision rarely returns. The aim is to save the other eye, so involve rheumatology the same day.

- id: hydroxychloroquine-screening
  kind: audio
  title: Hydroxychloroquine screening
  summary: The dose limit, the risk factors, and the tests that find toxicity early.
  scenes:
    - cues:
        - text: Hydroxychloroquine retinopathy is permanent, and has no symptoms at the stage when it should be found.
        - text: Keep the daily dose at or below 5 milligrams per kilogram of real body weight.
        - text: The common dose of 400 milligrams a day is too much for anyone under 80 kilograms.
        - text: Dose and duration matter most. Kidney disease, tamoxifen, and older age add risk.
        - text: Soon after the drug is started, obtain a fundus examination, OCT, and autofluorescence.
          speech: Soon after the drug is started, obtain a fundus examination, O C T, and autofluorescence.
        - text: Then screen every year. Without risk factors, this may be deferred for the first 5 years.
        - text: Look for parafoveal thinning of the outer retina, and loss of the ellipsoid zone.
        - text: With East Asian ancestry, damage often starts farther out, near the arcades.
        - text: Confirm a suspicious result with visual fields. Amsler grids and color plates are too insensitive.
        - text: If toxicity is definite, discuss stopping the drug directly with the prescriber.
