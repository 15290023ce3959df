package report

import "karwan/internal/language"

var (
	summaryLabel        = language.Translation{En: "Summary", Ar: "الملخص", Ckb: "پوختە", Tr: "Özet", Ka: "შეჯამება"}
	figureLabel         = language.Translation{En: "Figure", Ar: "المؤشر", Ckb: "پێوەر", Tr: "Gösterge", Ka: "მაჩვენებელი"}
	currentPeriodLabel  = language.Translation{En: "This period", Ar: "هذه الفترة", Ckb: "ئەم ماوەیە", Tr: "Bu dönem", Ka: "ეს პერიოდი"}
	previousPeriodLabel = language.Translation{En: "Period before", Ar: "الفترة السابقة", Ckb: "ماوەی پێشوو", Tr: "Önceki dönem", Ka: "წინა პერიოდი"}
	firstResponseLabel  = language.Translation{En: "Median first response (s)", Ar: "وسيط أول رد (ثانية)", Ckb: "ناوەندی یەکەم وەڵام (چرکە)", Tr: "Medyan ilk yanıt (sn)", Ka: "პირველი პასუხის მედიანა (წმ)"}
	aiReplyTimeLabel    = language.Translation{En: "AI reply time (s)", Ar: "زمن الرد الآلي (ثانية)", Ckb: "کاتی وەڵامی AI (چرکە)", Tr: "YZ yanıt süresi (sn)", Ka: "AI-ის პასუხის დრო (წმ)"}
	humanReplyTimeLabel = language.Translation{En: "Team reply time (s)", Ar: "زمن رد الفريق (ثانية)", Ckb: "کاتی وەڵامی تیم (چرکە)", Tr: "Ekip yanıt süresi (sn)", Ka: "გუნდის პასუხის დრო (წმ)"}
	replyTimeLabel      = language.Translation{En: "Reply time (s)", Ar: "زمن الرد (ثانية)", Ckb: "کاتی وەڵام (چرکە)", Tr: "Yanıt süresi (sn)", Ka: "პასუხის დრო (წმ)"}
	aiSentLabel         = language.Translation{En: "AI replies sent", Ar: "الردود الآلية المرسلة", Ckb: "وەڵامە نێردراوەکانی AI", Tr: "Gönderilen YZ yanıtı", Ka: "AI-ის გაგზავნილი პასუხები"}
	aiApprovedLabel     = language.Translation{En: "AI drafts approved", Ar: "المسودات المعتمدة", Ckb: "ڕەشنووسە پەسەندکراوەکان", Tr: "Onaylanan YZ taslağı", Ka: "AI-ის დადასტურებული პასუხები"}
	aiDiscardedLabel    = language.Translation{En: "AI drafts discarded", Ar: "المسودات المتجاهلة", Ckb: "ڕەشنووسە لابراوەکان", Tr: "Reddedilen YZ taslağı", Ka: "AI-ის უარყოფილი პასუხები"}
	trendLabel          = language.Translation{En: "Daily trend", Ar: "الاتجاه اليومي", Ckb: "ڕەوتی ڕۆژانە", Tr: "Günlük eğilim", Ka: "დღიური ტენდენცია"}
	dateLabel           = language.Translation{En: "Date", Ar: "التاريخ", Ckb: "بەروار", Tr: "Tarih", Ka: "თარიღი"}
	messagesLabel       = language.Translation{En: "Messages", Ar: "الرسائل", Ckb: "نامەکان", Tr: "Mesajlar", Ka: "შეტყობინებები"}
	receivedLabel       = language.Translation{En: "Received", Ar: "الواردة", Ckb: "هاتوو", Tr: "Gelen", Ka: "მიღებული"}
	sentLabel           = language.Translation{En: "Sent", Ar: "المرسلة", Ckb: "نێردراو", Tr: "Gönderilen", Ka: "გაგზავნილი"}
	revenueLabel        = language.Translation{En: "Won revenue", Ar: "الإيرادات المحققة", Ckb: "داهاتی براوە", Tr: "Kazanılan gelir", Ka: "შემოსავალი"}
	teammatesLabel      = language.Translation{En: "Teammates", Ar: "الزملاء", Ckb: "هاوکاران", Tr: "Ekip üyeleri", Ka: "თანამშრომლები"}
	teammateLabel       = language.Translation{En: "Teammate", Ar: "الزميل", Ckb: "هاوکار", Tr: "Ekip üyesi", Ka: "თანამშრომელი"}
	repliesLabel        = language.Translation{En: "Replies", Ar: "الردود", Ckb: "وەڵامەکان", Tr: "Yanıtlar", Ka: "პასუხები"}
	movementsLabel      = language.Translation{En: "Stage movements", Ar: "انتقالات المراحل", Ckb: "گواستنەوەی قۆناغەکان", Tr: "Aşama geçişleri", Ka: "ეტაპებზე გადასვლები"}
	byAILabel           = language.Translation{En: "By the AI", Ar: "آليًا", Ckb: "لەلایەن AI", Tr: "YZ tarafından", Ka: "AI-ის მიერ"}
	byPeopleLabel       = language.Translation{En: "By people", Ar: "بواسطة الفريق", Ckb: "لەلایەن تیمەوە", Tr: "Ekip tarafından", Ka: "გუნდის მიერ"}
	funnelLabel         = language.Translation{En: "Funnel", Ar: "مسار المبيعات", Ckb: "ڕێڕەوی فرۆشتن", Tr: "Satış hunisi", Ka: "გაყიდვების ძაბრი"}
	conversationsLabel  = language.Translation{En: "Conversations", Ar: "المحادثات", Ckb: "گفتوگۆکان", Tr: "Sohbetler", Ka: "საუბრები"}
	firstMessageLabel   = language.Translation{En: "First message", Ar: "أول رسالة", Ckb: "یەکەم نامە", Tr: "İlk mesaj", Ka: "პირველი შეტყობინება"}
	adsLabel            = language.Translation{En: "Ads", Ar: "الإعلانات", Ckb: "ڕیکلامەکان", Tr: "Reklamlar", Ka: "რეკლამები"}
	leadsLabel          = language.Translation{En: "Leads", Ar: "العملاء المحتملون", Ckb: "کڕیاری ئەگەری", Tr: "Müşteri adayları", Ka: "ლიდები"}
	campaignsLabel      = language.Translation{En: "Campaigns", Ar: "الحملات", Ckb: "کەمپینەکان", Tr: "Kampanyalar", Ka: "კამპანიები"}
	campaignLabel       = language.Translation{En: "Campaign", Ar: "الحملة", Ckb: "کەمپین", Tr: "Kampanya", Ka: "კამპანია"}
)
