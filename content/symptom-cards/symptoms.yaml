updated: 2027-01-09
tags: [symptom]
items:
  - id: symptom-blur
    title: Blur
    summary: Edges look soft and signs are hard to read
    aliases: [blurry vision, blurred vision, fuzzy vision, out of focus]
    urgency: routine
    normalImageKey: scene-street.webp
    affectedImageKey: symptom-blur.webp
    thumbnailKey: symptom-blur-thumbnail.webp
    conditionIds: [myopia, hyperopia, astigmatism, presbyopia, dry-eye-disease, keratoconus, diabetic-macular-edema]
    body: |
      - Blur that comes on slowly often means you need new glasses. Dry eye, cataracts and diabetes can also cause it.
      - Book an eye exam if the blur does not clear.
      - Get emergency care if it starts suddenly, or comes with eye pain, weakness or trouble speaking.

  - id: symptom-glare-and-halos
    title: Glare and halos
    summary: Lights dazzle and have rings around them
    aliases: [haloes, starbursts, rings around lights, night driving trouble, dysphotopsia]
    urgency: routine
    normalImageKey: scene-night-road.webp
    affectedImageKey: symptom-glare-and-halos.webp
    thumbnailKey: symptom-glare-and-halos-thumbnail.webp
    conditionIds:
      [
        cataract,
        posterior-capsule-opacification,
        fuchs-endothelial-dystrophy,
        acute-angle-closure-glaucoma,
        refractive-surgery-complications,
        keratoconus,
      ]
    body: |
      - Light scatters when the lens or the clear front of the eye is cloudy or uneven. Cataracts are a common cause.
      - Book an eye exam, and avoid driving at night if you feel unsafe.
      - Get emergency care if halos come with eye pain, a red eye, headache or vomiting.

  - id: symptom-cloudy-and-faded-vision
    title: Cloudy and faded vision
    summary: Things look misty and colors look dull
    aliases: [hazy vision, foggy vision, dull colors, low contrast]
    urgency: routine
    normalImageKey: scene-living-room.webp
    affectedImageKey: symptom-cloudy-and-faded-vision.webp
    thumbnailKey: symptom-cloudy-and-faded-vision-thumbnail.webp
    conditionIds: [cataract, posterior-capsule-opacification, fuchs-endothelial-dystrophy]
    body: |
      - A haze that grows over months or years is most often a cataract. Colors may look yellow or brown.
      - Book an eye exam if it makes reading, driving or daily tasks harder.
      - Get care the same day if sight or color fades over hours or days, or the eye hurts.

  - id: symptom-floaters
    title: Floaters
    summary: Specks and threads drift as your eye moves
    aliases: [spots in vision, cobwebs, specks, myodesopsia]
    urgency: urgent
    normalImageKey: scene-park.webp
    affectedImageKey: symptom-floaters.webp
    thumbnailKey: symptom-floaters-thumbnail.webp
    conditionIds:
      [
        posterior-vitreous-detachment,
        retinal-tear,
        rhegmatogenous-retinal-detachment,
        vitreous-hemorrhage,
        intermediate-uveitis,
        proliferative-diabetic-retinopathy,
      ]
    body: |
      - Floaters are shadows of small clumps in the gel inside your eye. A few that you have had for years are usually harmless.
      - New floaters can mean a tear or bleeding at the back of the eye. Have an eye exam within 24 hours.
      - Get emergency care for a sudden shower of spots, a dark shadow or loss of sight.

  - id: symptom-flashes
    title: Flashes
    summary: Brief arcs of light at the edge of your sight
    aliases: [flashing lights, lightning streaks, photopsia]
    urgency: urgent
    normalImageKey: scene-dim-living-room.webp
    affectedImageKey: symptom-flashes.webp
    thumbnailKey: symptom-flashes-thumbnail.webp
    conditionIds: [posterior-vitreous-detachment, retinal-tear, rhegmatogenous-retinal-detachment]
    body: |
      - Flashes happen when the gel inside the eye tugs on the retina, the layer that senses light. They are easiest to see in the dark.
      - New flashes can mean the retina has torn. Have an eye exam within 24 hours.
      - Get emergency care if you also see a shower of spots or a dark shadow, or you lose sight.

  - id: symptom-curtain-or-shadow
    title: Curtain or shadow
    summary: A dark shade spreads in from one edge
    aliases: [curtain over vision, veil, dark shadow, shade coming down]
    urgency: emergency
    normalImageKey: scene-park.webp
    affectedImageKey: symptom-curtain-or-shadow.webp
    thumbnailKey: symptom-curtain-or-shadow-thumbnail.webp
    conditionIds:
      [
        rhegmatogenous-retinal-detachment,
        amaurosis-fugax,
        branch-retinal-artery-occlusion,
        nonarteritic-anterior-ischemic-optic-neuropathy,
        giant-cell-arteritis,
      ]
    body: |
      - A shadow over one eye can mean the retina, the layer that senses light, is peeling away or has lost its blood supply.
      - Get emergency care now, even if it does not hurt. Do not drive yourself.
      - If sight went dark within seconds or minutes, call 911, even if it came back. This can warn of a stroke.

  - id: symptom-central-blind-spot
    title: Central blind spot
    summary: Whatever you look straight at fades away
    aliases: [central scotoma, smudge in vision, missing words, central vision loss]
    urgency: urgent
    normalImageKey: scene-table.webp
    affectedImageKey: symptom-central-blind-spot.webp
    thumbnailKey: symptom-central-blind-spot-thumbnail.webp
    conditionIds:
      [
        dry-age-related-macular-degeneration,
        neovascular-age-related-macular-degeneration,
        macular-hole-and-vitreomacular-traction,
        central-serous-chorioretinopathy,
        stargardt-disease,
        optic-neuritis,
        toxic-and-nutritional-optic-neuropathy,
        leber-hereditary-optic-neuropathy,
      ]
    body: |
      - A smudge that follows your gaze can come from the center of the retina or from the nerve of the eye. Words and faces fade, but side vision stays.
      - Cover one eye at a time to check. Call your eye doctor the same day if a spot is new or growing.
      - Get emergency care if you lose sight suddenly.

  - id: symptom-wavy-lines
    title: Wavy lines
    summary: Straight edges look bent or rippled
    aliases: [metamorphopsia, distortion, distorted vision, crooked lines]
    urgency: urgent
    normalImageKey: scene-kitchen.webp
    affectedImageKey: symptom-wavy-lines.webp
    thumbnailKey: symptom-wavy-lines-thumbnail.webp
    conditionIds:
      [
        neovascular-age-related-macular-degeneration,
        epiretinal-membrane,
        macular-hole-and-vitreomacular-traction,
        central-serous-chorioretinopathy,
        diabetic-macular-edema,
        cystoid-macular-edema,
        pathologic-myopia,
      ]
    body: |
      - Lines bend when the center of the retina, at the back of the eye, is swollen or wrinkled. Wet macular degeneration is one cause.
      - Check each eye on its own with a door frame, tiles or a grid.
      - Call your eye doctor the same day if the waves are new or worse. Early treatment can save sight.

  - id: symptom-tunnel-vision
    title: Tunnel vision
    summary: The center is clear but the sides fade out
    aliases: [peripheral vision loss, side vision loss, constricted field]
    urgency: routine
    normalImageKey: scene-street.webp
    affectedImageKey: symptom-tunnel-vision.webp
    thumbnailKey: symptom-tunnel-vision-thumbnail.webp
    conditionIds:
      [
        primary-open-angle-glaucoma,
        normal-tension-glaucoma,
        chronic-angle-closure-and-narrow-angles,
        retinitis-pigmentosa,
        idiopathic-intracranial-hypertension,
      ]
    body: |
      - Late glaucoma and some inherited eye diseases slowly take away side vision. You may miss steps, cars or people without seeing any dark edge.
      - Book an eye exam soon, and do not drive until you have been checked.
      - Get emergency care if it starts suddenly, or comes with eye pain or a bad headache.

  - id: symptom-loss-of-one-side
    title: Loss of one side
    summary: Half of the view is missing in both eyes
    aliases: [hemianopia, hemianopsia, half vision, field cut]
    urgency: emergency
    normalImageKey: scene-table.webp
    affectedImageKey: symptom-loss-of-one-side.webp
    thumbnailKey: symptom-loss-of-one-side-thumbnail.webp
    conditionIds: [homonymous-hemianopia, chiasmal-compression-and-pituitary-apoplexy]
    body: |
      - Losing the same side in both eyes points to a problem in the brain, most often a stroke. You may bump into things or miss half of a page.
      - Call 911 now if this is new, even if it goes away. Note the time it began, and do not drive.

  - id: symptom-double-vision
    title: Double vision
    summary: You see two of the same thing
    aliases: [diplopia, seeing double, two images]
    urgency: emergency
    normalImageKey: scene-living-room.webp
    affectedImageKey: symptom-double-vision.webp
    thumbnailKey: symptom-double-vision-thumbnail.webp
    conditionIds:
      [
        third-nerve-palsy,
        fourth-nerve-palsy,
        sixth-nerve-palsy,
        thyroid-eye-disease,
        myasthenia-gravis,
        internuclear-ophthalmoplegia,
        convergence-insufficiency,
        orbital-fracture,
        giant-cell-arteritis,
      ]
    body: |
      - If covering either eye clears it, your eyes are not lined up. If one eye alone sees double, the cause is often dry eye, a cataract or a need for glasses.
      - Get emergency care for double vision that starts suddenly. Do not drive.
      - Call 911 if you also have a bad headache, a drooping lid, one large pupil, weakness, or trouble speaking or breathing.

  - id: symptom-migraine-aura
    title: Migraine aura
    summary: A shimmering zigzag grows, then fades
    aliases: [zigzag lines, scintillating scotoma, visual aura, ocular migraine, fortification spectrum]
    urgency: routine
    normalImageKey: scene-street.webp
    affectedImageKey: symptom-migraine-aura.webp
    thumbnailKey: symptom-migraine-aura-thumbnail.webp
    conditionIds: [migraine-with-aura]
    body: |
      - An aura spreads slowly, shows in both eyes and clears in 5 to 60 minutes. A headache may follow. If you are driving, pull over.
      - See a doctor the same day if it is your first aura, or it differs from your usual ones.
      - Call 911 if it lasts over an hour, sight goes dark, or you have weakness, trouble speaking or a sudden, severe headache.
