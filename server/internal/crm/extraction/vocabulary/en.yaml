# English. The other languages have the same keys; docs/crm.md describes the pattern syntax.
# Words are compared without case, marks, apostrophes, dots and hyphens.
scripts: [Latin]

words:
  # A clause also starts after one of these.
  greetings: hi hii hello hey hiya morning afternoon evening salam there yes yeah ok okay sir guys team thanks btw
  # Words that show the end of a name.
  connectors: from and here at with i im speaking
  honorifics: mr mrs ms miss dr eng prof
  articles: a an the some this that these those your
  iAm: im iam
  want: want wanna wanted need like love looking planning ready wish hoping decided going gonna
  buy: buy order purchase reorder preorder
  quote: quote quotation proforma estimate rfq
  relatives: >
    brother brothers sister sisters friend friends husband husbands wife wifes colleague colleagues
    boss father fathers mother mothers driver drivers courier neighbour neighbor son daughter cousin
  # Never part of a name, a company or a product.
  stopWords: >
    @greetings @connectors @honorifics @articles @iAm @want @buy @quote @relatives
    am is are was were be been not no dont cant wont id ill ive we you u he she it its they me my our us his her their them
    in on of to for by about as into over under up down out off near around before after until since than per via
    or but so if because when where what whats which who how why can could would will should do does did have has had
    very really just still also too only already again now today tomorrow tonight yesterday soon later asap urgently
    please pls plz thank regards more other another any all both each something anything nothing
    fine good great nice sorry sure happy glad angry upset busy late back home work night new available unable able
    interested confused disappointed tired done worried satisfied based located registered spelled misspelled
    waiting writing calling asking trying wondering coming checking contacting reaching working having getting missing
    terrible awful bad wrong correct urgent important ridiculous unacceptable perfect amazing beautiful expensive cheap
    price cost budget total discount delivery help info information details refund receipt invoice copies photos pictures
    thing things question questions answer answers time times second seconds sec minute minutes min mins hour hours
    day days week weeks month months year years moment inch cm mm meter meters seater door percent look
    customer client number phone email name send call get know see
    english arabic kurdish turkish georgian iraqi american british
  nameParticles: abu al el abdul van von de
  # A title needs one of titles, and may have titleModifiers, with titleLinks between them.
  titles: >
    manager director owner founder cofounder ceo cto cfo coo president vp head officer engineer architect designer
    accountant consultant supervisor coordinator specialist assistant buyer dentist doctor pharmacist lawyer teacher
    principal contractor administrator executive representative chairman partner analyst developer chef secretary
  titleModifiers: >
    general managing sales marketing procurement purchasing operations project office store branch finance financial hr
    technical senior junior chief vice deputy regional commercial interior civil site account product logistics
    facilities facility business development export supply chain software admin
  titleLinks: of and
  # A word that makes a name a company's.
  companyMarkers: >
    ltd llc inc co corp plc gmbh limited company corporation group holding holdings trading industries logistics
    construction contracting engineering consulting solutions systems technologies tech services foods motors energy
    hotel hotels cafe restaurant clinic hospital pharmacy school university academy bank agency studio studios market
    mall store stores shop furniture interiors textiles telecom media properties partners associates enterprises labs bakery
  # A capitalized word after "from" that is no company.
  locations: >
    iraq kurdistan turkey turkiye georgia iran syria jordan lebanon kuwait qatar bahrain oman uae emirates arabia ksa egypt
    armenia azerbaijan russia ukraine germany france italy spain sweden norway denmark finland netherlands holland belgium
    austria switzerland poland greece portugal ireland england scotland wales uk kingdom usa states america canada mexico
    brazil australia zealand india pakistan china japan korea africa nigeria kenya morocco europe asia
    erbil hawler baghdad basra mosul kirkuk duhok dohuk sulaymaniyah sulaimani slemani suli zakho halabja najaf karbala
    ankawa soran ranya koya akre ramadi fallujah hilla nasiriyah mansour karrada istanbul ankara izmir bursa antalya adana
    gaziantep konya mersin trabzon diyarbakir tbilisi batumi kutaisi rustavi gori zugdidi telavi poti vake saburtalo
    dubai dhabi sharjah doha riyadh jeddah amman beirut damascus cairo tehran baku yerevan moscow kyiv london manchester
    birmingham leeds liverpool glasgow dublin paris berlin munich hamburg vienna rome milan madrid barcelona amsterdam
    brussels stockholm oslo athens york angeles francisco chicago boston texas california toronto sydney melbourne delhi
    mumbai city town village street district instagram facebook whatsapp telegram tiktok
  givenNames: >
    aaron adam adrian alan albert alex alexander alice alicia amanda amelia amy andrea andrew andy angela ann anna anne
    anthony arthur ashley barbara ben benjamin beth bob brian bruce carl carlos carol caroline catherine charles charlie
    charlotte chloe chris christina christine christopher claire daniel dan dave david deborah dennis diana donna edward
    elena elizabeth ella ellen emily emma eric ethan eva fiona fred gary george greg hannah harry heather helen henry ian
    isabel isabella jack jacob jake james jane janet jason jeff jennifer jenny jeremy jessica jim joe john jon jonathan
    jose joseph josh joshua juan julia julie justin karen kate katie keith kelly ken kevin kim laura lauren leo liam lily
    linda lisa louise lucas lucy luis luke marco margaret maria marie mark martin mary matt matthew megan melissa mia
    michael michelle mike monica nancy natalie nathan neil nick nicole noah oliver olivia oscar patricia patrick paul
    peter philip rachel rebecca richard rob robert roger ruth ryan sam samantha samuel sandra sara sarah scott sean sharon
    simon sofia sophia sophie stephanie stephen steve steven susan thomas tim tina tom tony victor victoria vincent
    william zoe priya raj rahul amit anil ravi wei chen ivan olga dmitri hans pierre
    abbas abdullah ahmad ahmed aisha ali amina amir ammar bilal dina farah fatima hadi haider hamza hana hasan hassan hiba
    huda hussein ibrahim imran ismail jamal kareem karim karrar khaled khalid laila layla leila lina mahmoud mariam maryam
    maya mohamed mohammad mohammed muhammad mona mustafa nadia noor nour omar rami rana rania rasha reem saad saif salma
    sami samir tariq yasmin yousef yousif zahra zaid zainab ziad
    aram ari azad baran bahar chnar dana dara darya dilan dilshad diyar goran hawkar hawre hemin hevi hiwa kamaran karwan
    karzan kawa lana nawzad nian rawa rebaz rebin rebwar rozhin saman sarkawt sazan shilan shirin shwan sirwan tara zana

numbers:
  0.5: half
  1: one
  2: two
  3: three
  4: four
  5: five
  6: six
  7: seven
  8: eight
  9: nine
  10: ten
  12: twelve
  15: fifteen
  20: twenty
  30: thirty
  40: forty
  50: fifty
  60: sixty
  70: seventy
  80: eighty
  90: ninety
  100: hundred
  1000: k thousand
  1000000: m mln mil million millions

# Of several codes, the organization's own currency wins, and otherwise the first.
currencies:
  USD CAD AUD: $ dollar dollars bucks
  USD: usd
  EUR: € eur euro*
  GBP: £ gbp
  IQD JOD KWD BHD: dinar*
  IQD: iqd
  GEL: ₾ gel lari laris larad
  AED: aed dirham*
  SAR: sar

patterns:
  # What customers say about themselves. For each field, the first pattern that fills it wins.
  introductions: |
    my full? name is|s @honorifics? ,? {name}
    ^ the name is {name:full}
    my names @honorifics? {name}
    my name {name:known}
    ^ full? name , {name} $
    ^ @iAm|its {name:capitalized} from|with|at {company:capitalized}
    ^ i|this am|is {name:capitalized} from|with|at {company:capitalized}
    @iAm {name} from {company:known}
    i am {name} from {company:known}
    @iAm @honorifics? ,? {name:full}
    i am|m @honorifics? ,? {name:full}
    @greetings ,? @iAm {name:capitalized} $
    @greetings ,? i am {name:capitalized} $
    ^ this is @honorifics? ,? {name:known}
    ^ its {name:known} $
    ^ {name:full} here|speaking
    ^ {name:known} from {company:known} here? $
    call me {name:known} $
    regards|sincerely|cheers , {name:full} $
    , {name:full} , {title} , {company:capitalized} $
    @iAm @articles? {title} at|of|for|with|from {company:capitalized}
    @iAm @articles {title}
    i am @articles? {title}
    i work as @articles? {title}
    i|@iAm am? work|working at|for|with|in the? {company:capitalized}
    i|we own|run|represent|manage {company:capitalized}
    my|our company|business|firm|shop name? is called|named {company}
    my|our company|business|firm name is {company}
    my|our company|business|firm is {company:capitalized}
    and my company is {company} $
    ^ company name? , {company} $
    ^ job? title|position , {title} $
    on behalf of {company:known}
    @iAm|am|were|are writing|calling|messaging? from|with {company:known}
    ^ writing|calling from {company:known}
    ^ we|this are|is {company:known}
  # What may directly follow an introduction or another continuation.
  continuations: |
    and? @articles? {title} at|of|for|with|from|in the? {company:capitalized}
    and? @articles? {title} at {company}
    @articles? {title} $
    from|with|at|of the? {company:capitalized}
    ^ {company:known} $
  intents: |
    @want to? @buy @articles? {product}?
    can|could|may|do i|we @buy @articles? {product}?
    want|wanna|like|love to? get|take the {product}
    how to @buy @articles? {product}?
    ill|well|will take|buy|order @articles? {product}
    ill|well|will take|buy|order it|them|both|this|that
    ill|well|will take|buy|order # of|please|pls
    ill|well|will take|buy|order # $
    interested|thinking in|of|about buying|ordering|purchasing @articles? {product}?
    interested in {product:counted}
    place|make an|a|the|my|another|our bulk|big|new? order for|of? {product}?
    i|we confirm the|my|our order
    need|want|require|reserve about|around? {product:counted}
    id|wed|would like {product:counted}
    looking for {product:counted}
    need|want|like|take # of these|those|them|this
    can|could i|we get|have {product:counted}
    price|cost|much|@quote for|of|on? {product:counted}
    put me|us down for
    reserve it|one|this|them for me|us
  # A message with one of these has no buying intent.
  intentBlockers: |
    dont|not|never|didnt|longer|wont|cant really? @want|@buy|interested
    cancel|refund|replacement|replaced
    it|that|delivery|shipping will take
    take it|them|this|that back|to|up
  price: |
    how|hw much
    price|prices|pricing|pricelist
    what|whats ... cost|costs|rate|rates
    ^ cost
  quote: |
    send|need|want|like|get|give|request|requesting|prepare|provide|email|share|have ... @quote
    please|pls|kindly|you|u quote
    ^ @quote for|on|please|pls
    rfq
    send|prepare|make ... an|your|price|commercial offer|proposal
  negotiation: |
    discount|discounts|negotiable|negotiate|cheaper|overpriced|pricey
    too|very|bit|so|quite|thats expensive|steep
    price ... too|bit high
    best|last|final|lowest|better|special price|offer|deal|rate
    lower|reduce|drop|match the|your|that|their? price
    go|come any|a? bit? lower|down
    over|above|beyond my|our budget
    you|u do|accept|take ... # k? dollars|usd|iqd|dinars|euros|tl|lari|$
    you|u do|accept|take it? for? $|€|£ #
    i|we can? offer
  # A message with one of these has no stage signal.
  signalBlockers: |
    how much time|longer|weight|space|room
    how much ... weigh|hold|owe
    refund|refunded|cancel|charged
    dont|not|longer need|want ... @quote
    thanks|you for the|your @quote|discount|price
    good|great|fair|nice price|prices
  # An amount counts with buying intent, with negotiation, or with one of these.
  amountCues: |
    budget|aside|spend|afford|total|max|maximum
    can|could|will|ill|to pay
    i|we have about|around|only
  amountBlockers: |
    refund|refunded|paid|charged|owe|deposit|transferred|each|apiece
    per piece|unit|item|chair|meter|person
  # A phone number or an e-mail address after one of these is the customer's own.
  addressCues: |
    my new|work|phone|mobile|whatsapp|contact? number|phone|mobile|cell|whatsapp|email|mail
    call|reach|text|email|mail|contact|whatsapp me|us
  # Any other one is ignored in a message with one of these.
  addressBlockers: |
    your|ur|his|her|their phone|whatsapp|office? number|phone|email|mail|address|line
    @relatives|yours|tracking|iban|account|reference|ref|serial|receipt|transaction|code|barcode|called|emailed|tried
    order|invoice|id number|no|id
    my|the order|invoice
    order|invoice ,? # $
    sent|wrote ... to
