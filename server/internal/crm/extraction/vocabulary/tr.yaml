# Turkish. en.yaml explains the keys. A word also matches when it is typed without Turkish letters.
scripts: [Latin]

words:
  greetings: merhaba merhabalar mrb mrhb selam selamlar slm sa aleyküm günaydın günler akşamlar çalışmalar gelsin evet tamam tmm hocam
  connectors: ben ve
  ablative: ndan nden dan den tan ten
  locative: nda nde da de ta te
  genitive: nın nun ın un
  copula: yım yum ım um
  want: istiyorum istiyoruz istiyom istiyorm isterim isteriz istiyordum istiyorduk istedim düşünüyorum düşünüyoruz planlıyoruz
  willBuy: alıyorum alıyoruz alacağım alacağız alıcam alcam alacam alıcaz alayım alalım alırım alacaktım
  writing: yazıyorum yazıyoruz arıyorum ulaşıyorum ulaşıyoruz
  units: adet tane takım koli paket kutu
  question: mı mu mısınız musunuz mısın miyim miyiz
  fromCompany: firmasından şirketinden
  atCompany: firmasında şirketinde firmasının şirketinin firması şirketi
  relatives: kardeşim* abim* ablam* eşim* annem* babam* arkadaşım* patron* şoför* kurye* komşum* oğlum* kızım*
  stopWords: >
    @greetings @connectors @want @willBuy @writing @question @fromCompany @atCompany @relatives
    iyi kolay biz siz sen o bu şu bunu şunu onu bundan bana bize size sizden sizi beni benim bizim de da ki ile için ama veya
    ya ne nasıl neden nerede kaç kadar çok daha en hiç az biraz sadece hemen acil şimdi bugün yarın dün önce sonra yine tekrar
    var yok değil olarak adına olan olandan lütfen teşekkürler rica bey hanım adım ismim soyadım zaten aslında acaba
    almak satın sipariş* vermek etmek lazım gerek gerekiyor ihtiyacım* fiyat* teklif* bütçe* indirim toplam çalışıyorum
    bilgi* yardım destek randevu* haber cevap iade* geri para paramı fatura* fotoğraf resim katalog şey soru sorum onay
    ölçü* fikir* fikrini* görüş* izin kargo* şube* mesaj* hata* sonuç* dönüş*
    saniye dakika dk saat gün hafta ay yıl kişilik cm metre inç kapaklı ev evde yanlış hatalı eksik müşteri* numara*
  surnames: >
    *oğlu yılmaz kaya demir şahin çelik yıldız yıldırım öztürk aydın özdemir arslan doğan kılıç aslan çetin kara koç kurt
    özkan şimşek polat korkmaz erdoğan güneş aksoy aktaş bulut keskin ünal güler yalçın bozkurt tekin acar
  titles: >
    müdür müdürü yönetici yöneticisi direktör direktörü sahibi kurucu kurucusu ortağı başkanı sorumlusu uzmanı yetkilisi
    temsilcisi şefi koordinatörü danışmanı asistanı işletmecisi mühendis mühendisi mimar doktor hekimi eczacı avukat
    öğretmen muhasebeci müteahhit tasarımcı ceo
  titleModifiers: genel satın alma satınalma satış pazarlama proje operasyon mağaza şube finans insan kaynakları idari işler bölge iç diş ihracat
  companyMarkers: >
    ltd şti a.ş. limited holding grup ticaret sanayi inşaat yapı tekstil gıda lojistik nakliyat mobilya otomotiv turizm makina
    makine mimarlık mühendislik danışmanlık yazılım bilişim teknoloji enerji elektrik medikal kozmetik ambalaj plastik metal
    emlak sigorta ajans otel oteli hotel kafe cafe restoran market eczanesi kliniği hastanesi koleji okulları üniversitesi
  locations: >
    türkiye istanbul ankara izmir bursa antalya adana konya gaziantep antep mersin kayseri eskişehir trabzon samsun diyarbakır
    urfa şanlıurfa van mardin malatya erzurum denizli sakarya kocaeli manisa muğla bodrum hatay sivas rize ordu tekirdağ
    balıkesir çanakkale edirne kadıköy üsküdar beşiktaş şişli almanya hollanda fransa ırak erbil gürcistan batum kıbrıs instagram
  givenNames: >
    abdullah adem ahmet alper arda aslı aylin aysel ayşe ayşegül aysun banu barış batuhan berk berkay berna betül beyza
    burak burcu bülent büşra canan cansu cem cemal cengiz ceren ceyda cihan çağla çiğdem damla demet deniz derya didem dilara
    dilek duygu ebru ece eda efe elif emel emine emir emrah emre ender enes engin ercan erdal erdem eren erhan erkan erol ersin
    esma esra ezgi faruk fatih fatma ferhat fırat filiz funda furkan gamze gizem gökhan gözde gül gülay gülşen hakan halil
    hande harun hasan hatice havva hilal hülya hüseyin ilker ipek irem kaan kadir kemal kenan kerem koray kübra levent leyla
    mahmut mehmet melek melike melis meltem mert merve meryem mesut metin muhammed murat musa nazlı necati neslihan nihal nur
    nuray nurcan oğuz oğuzhan okan onur orhan osman ozan ömer özge özgür özlem pelin pınar rabia ramazan recep salih seda sedat
    selim selin selma sema semih serap sercan serdar serhat serkan sevgi sevim sibel sinan sinem songül süleyman şeyma şule
    tamer taner tarık tolga tuba tuğba tuğçe tuncay ufuk uğur umut ümit veli volkan yasemin yasin yavuz yiğit yunus yusuf zafer zehra zeynep

numbers:
  0.5: buçuk yarım
  1: bir
  2: iki
  3: üç
  4: dört
  5: beş
  6: altı
  7: yedi
  8: sekiz
  9: dokuz
  10: "on"
  20: yirmi
  30: otuz
  40: kırk
  50: elli
  60: altmış
  70: yetmiş
  80: seksen
  90: doksan
  100: yüz
  1000: bin k
  1000000: milyon

currencies:
  TRY: ₺ tl tlye tlden tllik tldir lira*
  USD: dolar*
  EUR: avro*

patterns:
  introductions: |
    ^ benim? adım|ismim soyadım? {name}
    benim adım|ismim {name}
    adım|ismim {name:known}
    ^ isim {name:known} $
    ^ ad|adı|isim soyad|soyadı|soyisim? , {name} $
    ^ ben {name:full} ,? {company:known}@ablative
    ^ ben {name:full} ,? {company:known}@locative
    ^ ben {name:full} ,? {company} @fromCompany
    ^ ben {name:known} {company:known}
    ^ ben? {company} @fromCompany {name:full}
    ^ ben? {company:known}@ablative {name:known}
    ^ ben {title}? {name:full}
    @greetings ,? ben {name:capitalized} $
    ^ {name:full} ben $
    ^ {name:known} ben {company:known}@ablative
    saygılarımla|saygılar|sevgiler , {name:full} $
    , {name:full} , {title} , {company:capitalized} $
    {company} @fromCompany @writing
    {company:known}@ablative @writing
    {company} @atCompany {title}? olarak? çalışıyorum
    {company:capitalized}@locative {title}? olarak? çalışıyorum
    {company} @atCompany {title}@copula
    {company:known}@genitive|@locative {title}@copula
    {company:known} {title}@copula
    ^ biz? {company:known} olarak|adına
    ^ biz? {company} @atCompany olarak|adına
    firmamız|şirketimiz|firmam|şirketim {company:capitalized}
    firma|şirket|firmamızın|şirketimizin adı|adımız|ismi|ismimiz ,? {company}
    ^ firma|şirket , {company} $
    ^ unvan|görev , {title} $
    ^ ben? {title}@copula
    {title} olarak çalışıyorum
  continuations: |
    {company} @fromCompany|@atCompany
    {company:known}@ablative|@locative|@genitive
    {company:capitalized}@ablative @writing
    {title}@copula
    {title} $
    ^ {company:known} $
  intents: |
    {product}? satın almak @want
    {product}? satın @willBuy|alabilir*
    {product} daha? almak|almayı @want
    ^ ben? bunu|şunu|onu|bundan|hemen? almak @want
    {product}? sipariş|siparişi vermek|etmek|oluşturmak|geçmek @want
    {product}? sipariş|siparişi verebilir*|vereceğim|vereceğiz|vericem|vereyim|veriyorum|edebilir*|edeceğim|onaylıyorum|onaylıyoruz
    {product:counted} @willBuy|alabilir*
    için {product} alacağım|alacağız|alıcam|alıcaz
    ^ bunu|şunu|onu|anlaştık|peki? @willBuy $
    {product:counted} lazım|gerekiyor|ihtiyacım*|@want|arıyorum|arıyoruz|ayırın|ayırır|gönderin|gönderir
    # @units ... fiyat*|kaç|kadar
  intentBlockers: |
    iptal|iade|vazgeçtim|vazgeçtik|istemiyorum|istemiyoruz|teslim
  price: |
    fiyat*|fyt|ücreti|ücret|kaça
    ne kadar|kadardır|kadara
    nekadar
    kaç para|tl|lira|dolar
  quote: |
    teklif|teklifi|teklifinizi ... alabilir*|almak|rica|gönder*|bekliyor*|@want|verir|verebilir*|hazırla*|ilet*|atar|lazım|yolla*
    fiyat teklifi|çalışması
    proforma
  negotiation: |
    indirim|indirimi|iskonto*|pazarlık*|pahalı*|ikram
    son fiyat*
    en? son ne|kaç|kaça olur
    iner|inin|düşer|inebilir|düşebilir @question
    daha uygun*|ucuz*
    liraya|tlye|dolara|ye olur|verir|bırakır|olmaz
    tl|lira|dolar olsun|yapalım|yapsak|versem|verebilirim|veririm|olur
    fiyat* ... yüksek|fazla
    liradan|tlden|dolardan fazla veremem|vermem|ödeyemem
    en fazla ... verebilirim|veririm
    bütçemi* aşıyor
  signalBlockers: |
    kadar sürer|sürüyor|sürede|süre|zaman*|beklemem|bekle*|güzel|uzak*|ağır*|dayanır|kaldı
    boyu|eni|ağırlığı|yüksekliği|genişliği|süresi|garantisi|ölçüsü|derinliği ne kadar
    iptal|iade|istemiyorum|istemiyoruz
    indirim|teklif|fiyat için teşekkür*
  amountCues: |
    bütçe*|toplam|ödeyebilir*|verebilirim|ayırdım|ayırdık|maksimum|civarı*
  amountBlockers: |
    iade*|ödedim|ödedik|yatırdım|gönderdim|çekildi|çekilmiş|kapora|tanesi|adedi
  addressCues: |
    numaram|numaramız|telefonum|cebim|mailim|epostam|adresim|adresimiz
    beni|bana|bize ara*|ulaş*|yaz*
  addressBlockers: |
    @relatives|numaranız*|mailiniz*|adresiniz*|telefonunuz*|numarası|nolu|numaralı|takip|iban|hesap|kod*|dekont|aradım|yazdım|attım|sizin
    sipariş*|fatura|kargo no|numara*
