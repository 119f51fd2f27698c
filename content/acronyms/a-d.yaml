updated: 2027-01-09
items:
  - id: acronym-5-fu
    title: 5-FU
    summary: 5-Fluorouracil, an antimetabolite used in filtration surgery and surface neoplasia
    aliases: [5FU]
  - id: acronym-aacg
    title: AACG
    summary: Acute angle-closure glaucoma
    aliases: [AAC]
    conditionIds: [acute-angle-closure-glaucoma]
  - id: acronym-aaion
    title: AAION
    summary: Arteritic anterior ischemic optic neuropathy
    conditionIds: [giant-cell-arteritis]
  - id: acronym-ac
    title: AC
    summary: Anterior chamber. On a prescription, ac means before meals
    aliases: [A/C]
  - id: acronym-ac-a
    title: AC/A
    summary: Accommodative convergence to accommodation ratio, normally 3 to 5 prism diopters per diopter
  - id: acronym-acd
    title: ACD
    summary: Anterior chamber depth
  - id: acronym-ace
    title: ACE
    summary: Angiotensin-converting enzyme, a serum marker of sarcoidosis
    conditionIds: [ocular-sarcoidosis]
  - id: acronym-acg
    title: ACG
    summary: Angle-closure glaucoma
    conditionIds: [chronic-angle-closure-and-narrow-angles]
  - id: acronym-achr
    title: AChR
    summary: Acetylcholine receptor, the main antibody target in myasthenia
    conditionIds: [myasthenia-gravis]
  - id: acronym-aciol
    title: ACIOL
    summary: Anterior chamber intraocular lens
    aliases: [AC IOL]
  - id: acronym-aion
    title: AION
    summary: Anterior ischemic optic neuropathy, arteritic or nonarteritic
    conditionIds: [nonarteritic-anterior-ischemic-optic-neuropathy, giant-cell-arteritis]
  - id: acronym-ak
    title: AK
    summary: Acanthamoeba keratitis; astigmatic keratotomy; actinic keratosis
    conditionIds: [acanthamoeba-keratitis]
  - id: acronym-akc
    title: AKC
    summary: Atopic keratoconjunctivitis
    conditionIds: [vernal-and-atopic-keratoconjunctivitis]
  - id: acronym-al
    title: AL
    summary: Axial length
    aliases: [AXL]
  - id: acronym-alt
    title: ALT
    summary: Argon laser trabeculoplasty
  - id: acronym-amd
    title: AMD
    summary: Age-related macular degeneration
    aliases: [ARMD]
    conditionIds: [dry-age-related-macular-degeneration, neovascular-age-related-macular-degeneration]
  - id: acronym-amn
    title: AMN
    summary: Acute macular neuroretinopathy
  - id: acronym-amt
    title: AMT
    summary: Amniotic membrane transplantation
  - id: acronym-ana
    title: ANA
    summary: Antinuclear antibody
    conditionIds: [juvenile-idiopathic-arthritis-uveitis]
  - id: acronym-anca
    title: ANCA
    summary: Antineutrophil cytoplasmic antibody
    conditionIds: [scleritis]
  - id: acronym-apct
    title: APCT
    summary: Alternate prism cover test, which measures the total deviation
    aliases: [PACT]
  - id: acronym-apd
    title: APD
    summary: Afferent pupillary defect
  - id: acronym-apmppe
    title: APMPPE
    summary: Acute posterior multifocal placoid pigment epitheliopathy
    aliases: [AMPPE]
    conditionIds: [white-dot-syndromes]
  - id: acronym-arc
    title: ARC
    summary: Anomalous retinal correspondence; antireflective coating
  - id: acronym-areds
    title: AREDS
    summary: Age-Related Eye Disease Study, and the supplement that it tested
    conditionIds: [dry-age-related-macular-degeneration]
  - id: acronym-arn
    title: ARN
    summary: Acute retinal necrosis
    conditionIds: [acute-retinal-necrosis]
  - id: acronym-as-oct
    title: AS-OCT
    summary: Anterior segment optical coherence tomography
  - id: acronym-asc
    title: ASC
    summary: Anterior subcapsular cataract
    conditionIds: [cataract]
  - id: acronym-at
    title: AT
    summary: Artificial tears; applanation tonometry
    aliases: [ATs]
  - id: acronym-atr
    title: ATR
    summary: Against-the-rule astigmatism
    conditionIds: [astigmatism]
  - id: acronym-azoor
    title: AZOOR
    summary: Acute zonal occult outer retinopathy
    conditionIds: [white-dot-syndromes]
  - id: acronym-bak
    title: BAK
    summary: Benzalkonium chloride, the most common eye drop preservative
    aliases: [BAC]
  - id: acronym-bat
    title: BAT
    summary: Brightness acuity test, a measure of glare disability
  - id: acronym-bcc
    title: BCC
    summary: Basal cell carcinoma
    conditionIds: [eyelid-carcinoma]
  - id: acronym-bcl
    title: BCL
    summary: Bandage contact lens
    aliases: [BSCL]
  - id: acronym-bcva
    title: BCVA
    summary: Best-corrected visual acuity
  - id: acronym-bd
    title: BD
    summary: Base-down prism. On a British prescription, twice daily
  - id: acronym-bi
    title: BI
    summary: Base-in prism
  - id: acronym-bid
    title: BID
    summary: Twice daily (bis in die)
    aliases: [b.i.d.]
  - id: acronym-bio
    title: BIO
    summary: Binocular indirect ophthalmoscope
  - id: acronym-bo
    title: BO
    summary: Base-out prism
  - id: acronym-brao
    title: BRAO
    summary: Branch retinal artery occlusion
    conditionIds: [branch-retinal-artery-occlusion]
  - id: acronym-brvo
    title: BRVO
    summary: Branch retinal vein occlusion
    conditionIds: [branch-retinal-vein-occlusion]
  - id: acronym-bss
    title: BSS
    summary: Balanced salt solution
  - id: acronym-bsv
    title: BSV
    summary: Binocular single vision
  - id: acronym-bu
    title: BU
    summary: Base-up prism
  - id: acronym-bvd
    title: BVD
    summary: Back vertex distance
  - id: acronym-c-d
    title: C/D
    summary: Cup-to-disc ratio
    aliases: [CDR]
  - id: acronym-c3f8
    title: C3F8
    summary: Perfluoropropane, a tamponade gas that lasts about 6 to 8 weeks
  - id: acronym-cai
    title: CAI
    summary: Carbonic anhydrase inhibitor
  - id: acronym-cc
    title: cc
    summary: With correction (cum correctione). In capitals, chief complaint
  - id: acronym-ccc
    title: CCC
    summary: Continuous curvilinear capsulorhexis
  - id: acronym-ccf
    title: CCF
    summary: Carotid-cavernous fistula
    conditionIds: [carotid-cavernous-fistula]
  - id: acronym-cct
    title: CCT
    summary: Central corneal thickness
    conditionIds: [ocular-hypertension]
  - id: acronym-ce-iol
    title: CE/IOL
    summary: Cataract extraction with intraocular lens implantation
    aliases: [CEIOL]
    conditionIds: [cataract]
  - id: acronym-cf
    title: CF
    summary: Counting fingers, recorded with the distance; confrontation fields
  - id: acronym-ched
    title: CHED
    summary: Congenital hereditary endothelial dystrophy
  - id: acronym-chrpe
    title: CHRPE
    summary: Congenital hypertrophy of the retinal pigment epithelium
  - id: acronym-ci
    title: CI
    summary: Convergence insufficiency
    conditionIds: [convergence-insufficiency]
  - id: acronym-cin
    title: CIN
    summary: Conjunctival intraepithelial neoplasia
    conditionIds: [ocular-surface-squamous-neoplasia]
  - id: acronym-cl
    title: CL
    summary: Contact lens
    aliases: [CTL]
  - id: acronym-clare
    title: CLARE
    summary: Contact lens-induced acute red eye
  - id: acronym-cme
    title: CME
    summary: Cystoid macular edema
    aliases: [CMO]
    conditionIds: [cystoid-macular-edema]
  - id: acronym-cmv
    title: CMV
    summary: Cytomegalovirus
    conditionIds: [cytomegalovirus-retinitis]
  - id: acronym-cn
    title: CN
    summary: Cranial nerve
  - id: acronym-cnv
    title: CNV
    summary: Choroidal neovascularization
    aliases: [CNVM]
    conditionIds: [neovascular-age-related-macular-degeneration]
  - id: acronym-cpc
    title: CPC
    summary: Cyclophotocoagulation
  - id: acronym-cpeo
    title: CPEO
    summary: Chronic progressive external ophthalmoplegia
  - id: acronym-crao
    title: CRAO
    summary: Central retinal artery occlusion
    conditionIds: [central-retinal-artery-occlusion]
  - id: acronym-crp
    title: CRP
    summary: C-reactive protein
    conditionIds: [giant-cell-arteritis]
  - id: acronym-crvo
    title: CRVO
    summary: Central retinal vein occlusion
    conditionIds: [central-retinal-vein-occlusion]
  - id: acronym-crx
    title: CRx
    summary: Cycloplegic refraction
  - id: acronym-csc
    title: CSC
    summary: Central serous chorioretinopathy
    aliases: [CSR, CSCR]
    conditionIds: [central-serous-chorioretinopathy]
  - id: acronym-csm
    title: CSM
    summary: 'Central, steady and maintained: the grading of fixation in a preverbal child'
  - id: acronym-csme
    title: CSME
    summary: Clinically significant macular edema
    aliases: [CSMO]
    conditionIds: [diabetic-macular-edema]
  - id: acronym-csnb
    title: CSNB
    summary: Congenital stationary night blindness
  - id: acronym-cst
    title: CST
    summary: Central subfield thickness on OCT; cavernous sinus thrombosis
  - id: acronym-cta
    title: CTA
    summary: Computed tomography angiography
  - id: acronym-ctr
    title: CTR
    summary: Capsular tension ring
  - id: acronym-cvf
    title: CVF
    summary: Confrontation visual fields
  - id: acronym-cvi
    title: CVI
    summary: Cerebral (cortical) visual impairment
  - id: acronym-cws
    title: CWS
    summary: Cotton-wool spot
  - id: acronym-cxl
    title: CXL
    summary: Corneal cross-linking
    conditionIds: [keratoconus]
  - id: acronym-d-q
    title: D&Q
    summary: Deep and quiet, of the anterior chamber
  - id: acronym-dalk
    title: DALK
    summary: Deep anterior lamellar keratoplasty
  - id: acronym-dbh
    title: DBH
    summary: Dot and blot hemorrhages
    conditionIds: [nonproliferative-diabetic-retinopathy]
  - id: acronym-dcr
    title: DCR
    summary: Dacryocystorhinostomy
    conditionIds: [nasolacrimal-duct-obstruction]
  - id: acronym-dd
    title: DD
    summary: Disc diameter, a unit of fundus distance of about 1.5 mm
  - id: acronym-ded
    title: DED
    summary: Dry eye disease
    aliases: [DES]
    conditionIds: [dry-eye-disease]
  - id: acronym-dfe
    title: DFE
    summary: Dilated fundus examination
  - id: acronym-dlk
    title: DLK
    summary: Diffuse lamellar keratitis, a sterile inflammation under a LASIK flap
    conditionIds: [refractive-surgery-complications]
  - id: acronym-dm
    title: DM
    summary: Descemet membrane; diabetes mellitus
  - id: acronym-dme
    title: DME
    summary: Diabetic macular edema
    aliases: [DMO]
    conditionIds: [diabetic-macular-edema]
  - id: acronym-dmek
    title: DMEK
    summary: Descemet membrane endothelial keratoplasty
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: acronym-dr
    title: DR
    summary: Diabetic retinopathy
    conditionIds: [nonproliferative-diabetic-retinopathy, proliferative-diabetic-retinopathy]
  - id: acronym-ds
    title: DS
    summary: Diopters of sphere; written alone, it confirms that there is no cylinder
  - id: acronym-dsaek
    title: DSAEK
    summary: Descemet stripping automated endothelial keratoplasty
    aliases: [DSEK]
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: acronym-dvd
    title: DVD
    summary: Dissociated vertical deviation
