import type { Area } from '../wording';

export const domainRefusals = {
  invalid_number: {
    en: 'Enter a number, such as 1,000 or 20.50.',
    th: 'กรุณากรอกเป็นตัวเลข เช่น 1,000 หรือ 20.50',
  },
  ambiguous_comma: {
    en: 'Use a point for decimals, and commas only between thousands, as in 1,000.50.',
    th: 'ใช้จุดคั่นทศนิยม และใช้จุลภาคคั่นหลักพันเท่านั้น เช่น 1,000.50',
  },
  not_positive: { en: 'Enter a number above zero.', th: 'กรุณากรอกจำนวนที่มากกว่าศูนย์' },
  number_too_large: { en: 'That number is too large.', th: 'จำนวนนี้สูงเกินกำหนด' },
  whole_number_required: { en: 'Enter a whole number.', th: 'กรุณากรอกเป็นจำนวนเต็ม' },
  too_many_decimals: {
    en: 'Use at most {{max}} decimal places.',
    th: 'ระบุทศนิยมได้ไม่เกิน {{max}} ตำแหน่ง',
  },
  invalid_phone: {
    en: 'Enter a Thai mobile number: ten digits starting 06, 08 or 09.',
    th: 'กรุณากรอกเบอร์มือถือ 10 หลัก ที่ขึ้นต้นด้วย 06, 08 หรือ 09',
  },
  invalid_email: {
    en: 'Enter an e-mail address, such as name@example.com.',
    th: 'กรุณากรอกอีเมลให้ถูกต้อง เช่น name@example.com',
  },
  national_id_length: { en: 'A national ID has 13 digits.', th: 'เลขประจำตัวประชาชนต้องมี 13 หลัก' },
  invalid_national_id: {
    en: 'That is not a valid national ID. Check each digit against your card.',
    th: 'เลขประจำตัวประชาชนไม่ถูกต้อง กรุณาตรวจสอบกับบัตรอีกครั้ง',
  },
  unknown_bank: { en: 'Choose a bank from the list.', th: 'กรุณาเลือกธนาคารจากรายการ' },
  invalid_account_number: {
    en: 'Account numbers at this bank have {{digits}} digits.',
    th: 'เลขที่บัญชีของธนาคารนี้ต้องมี {{digits}} หลัก',
  },
  invalid_date: {
    en: 'Enter a real date as day/month/year, such as 31/12/1990.',
    th: 'กรุณากรอกวันที่ที่มีอยู่จริงในรูปแบบ วัน/เดือน/ปี เช่น 31/12/2533',
  },
  four_digit_year_required: {
    en: 'Write the year in four digits, such as 1990 or 2533.',
    th: 'กรุณากรอกปีให้ครบ 4 หลัก เช่น 2533 หรือ 1990',
  },
  kyc_required: {
    en: 'Finish opening your account to start investing.',
    th: 'กรุณาเปิดบัญชีให้เสร็จสมบูรณ์เพื่อเริ่มลงทุน',
  },
  kyc_pending: {
    en: 'Your application is pending review. You can invest once it is approved.',
    th: 'คำขอเปิดบัญชีอยู่ระหว่างตรวจสอบ คุณจะลงทุนได้เมื่อได้รับอนุมัติ',
  },
  kyc_rejected: {
    en: 'Your application needs correcting before you can invest.',
    th: 'กรุณาแก้ไขคำขอเปิดบัญชีก่อนเริ่มลงทุน',
  },
  bank_link_required: {
    en: 'You can invest once your bank has activated automatic transfers (ATS).',
    th: 'คุณจะลงทุนได้เมื่อธนาคารอนุมัติการตัดบัญชีอัตโนมัติ (ATS) แล้ว',
  },
  account_suspended: {
    en: 'Your account is suspended. Please contact us.',
    th: 'บัญชีของคุณถูกระงับ กรุณาติดต่อเจ้าหน้าที่',
  },
  risk_profile_expired: {
    en: 'Retake the suitability test before you trade. A result is valid for two years.',
    th: 'กรุณาทำแบบประเมินความเหมาะสมในการลงทุนใหม่ก่อนซื้อขาย ผลประเมินมีอายุ 2 ปี',
  },
  balance_owed: {
    en: 'Your account has a shortfall. Settle it before you buy or withdraw.',
    th: 'บัญชีของคุณมียอดค้างชำระ กรุณาชำระก่อนซื้อหรือถอนเงิน',
  },
  crypto_not_suitable: {
    en: 'Digital assets are not suitable for your risk level of {{level}}. Buying them needs level {{required}} or above.',
    th: 'สินทรัพย์ดิจิทัลไม่เหมาะกับระดับความเสี่ยง {{level}} ของคุณ ต้องมีระดับ {{required}} ขึ้นไปจึงจะซื้อได้',
  },
  risk_ack_required: {
    en: 'This investment has risk level {{productLevel}}, above your level of {{level}}. Confirm that you understand to go on.',
    th: 'การลงทุนนี้มีความเสี่ยงระดับ {{productLevel}} ซึ่งสูงกว่าระดับ {{level}} ของคุณ กรุณายืนยันว่าเข้าใจความเสี่ยงเพื่อดำเนินการต่อ',
  },
  disclosure_required: {
    en: 'Read and accept the risk disclosure before your first trade in this product.',
    th: 'กรุณาอ่านและยอมรับคำเตือนความเสี่ยงก่อนซื้อขายผลิตภัณฑ์นี้ครั้งแรก',
  },
  product_unavailable: {
    en: 'This product is not available at the moment.',
    th: 'ผลิตภัณฑ์นี้ยังไม่เปิดให้บริการ',
  },
  instrument_off: {
    en: 'We are not taking orders in this instrument at the moment.',
    th: 'ขณะนี้งดรับคำสั่งซื้อขายหลักทรัพย์นี้',
  },
  instrument_sell_only: {
    en: 'This instrument can only be sold at the moment.',
    th: 'ขณะนี้หลักทรัพย์นี้รับเฉพาะคำสั่งขาย',
  },
  instrument_unrated: {
    en: 'This instrument cannot be bought until it has a risk level.',
    th: 'ยังซื้อหลักทรัพย์นี้ไม่ได้จนกว่าจะมีการกำหนดระดับความเสี่ยง',
  },
  trading_halted: {
    en: 'The exchange has halted trading in this instrument.',
    th: 'ตลาดหยุดพักการซื้อขายหลักทรัพย์นี้ชั่วคราว',
  },
  bond_matured: {
    en: 'This bond matures before the trade would settle.',
    th: 'ตราสารหนี้นี้ครบกำหนดไถ่ถอนก่อนวันชำระราคา',
  },
  order_type_invalid: {
    en: 'This order type is not offered for this product.',
    th: 'ผลิตภัณฑ์นี้ไม่รองรับคำสั่งประเภทนี้',
  },
  order_type_not_now: {
    en: 'The market does not take this order type right now. Use a limit order.',
    th: 'ช่วงนี้ตลาดไม่รับคำสั่งประเภทนี้ กรุณาใช้คำสั่งแบบระบุราคา',
  },
  not_for_order_type: {
    en: 'Leave this empty for this order type.',
    th: 'คำสั่งประเภทนี้ไม่ต้องระบุข้อมูลนี้',
  },
  lot_size: {
    en: 'The quantity must be a multiple of the lot size, {{lot}}.',
    th: 'จำนวนต้องเป็นทวีคูณของหน่วยการซื้อขาย {{lot}} หุ้น',
  },
  face_value_step: {
    en: 'The face value must be a multiple of {{step}}.',
    th: 'มูลค่าหน้าตั๋วต้องเป็นทวีคูณของ {{step}}',
  },
  tick_size: {
    en: 'Prices here move in steps of {{tick}}. The nearest are {{below}} and {{above}}.',
    th: 'ช่วงราคาคือ {{tick}} ราคาที่ใกล้ที่สุดคือ {{below}} และ {{above}}',
  },
  price_band: {
    en: 'The price must be between the floor of {{floor}} and the ceiling of {{ceiling}}.',
    th: 'ราคาต้องอยู่ระหว่างราคาฟลอร์ {{floor}} และราคาซิลลิ่ง {{ceiling}}',
  },
  below_minimum: { en: 'The minimum is {{minimum}}.', th: 'มูลค่าขั้นต่ำคือ {{minimum}}' },
  insufficient_cash: {
    en: 'Not enough cash: this needs {{needed}} and you have {{available}} available.',
    th: 'เงินสดไม่เพียงพอ ต้องใช้ {{needed}} แต่มียอดที่ใช้ได้ {{available}}',
  },
  insufficient_units: {
    en: 'You have {{available}} available to sell.',
    th: 'จำนวนที่ขายได้คือ {{available}}',
  },
  price_unavailable: {
    en: 'There is no price for this instrument yet. Try again shortly.',
    th: 'ยังไม่มีราคาของหลักทรัพย์นี้ กรุณาลองใหม่ภายหลัง',
  },
  fx_rate_unavailable: {
    en: 'There is no current exchange rate. Try again shortly.',
    th: 'ยังไม่มีอัตราแลกเปลี่ยนล่าสุด กรุณาลองใหม่ภายหลัง',
  },
  amend_below_filled: {
    en: '{{filled}} have already filled. Enter a larger total, or cancel the rest.',
    th: 'จับคู่แล้ว {{filled}} กรุณาระบุจำนวนรวมที่มากกว่านี้ หรือยกเลิกส่วนที่เหลือ',
  },
  amend_unchanged: { en: 'Change the price or the quantity.', th: 'กรุณาเปลี่ยนราคาหรือจำนวน' },
  limit_far_above_market: {
    en: 'Your limit is {{percent}} above the market price of {{price}}. You could pay much more than you expect.',
    th: 'ราคาที่ระบุสูงกว่าราคาตลาด {{price}} อยู่ {{percent}} คุณอาจซื้อได้แพงกว่าที่คาดไว้มาก',
  },
  limit_far_below_market: {
    en: 'Your limit is {{percent}} below the market price of {{price}}. You could receive much less than you expect.',
    th: 'ราคาที่ระบุต่ำกว่าราคาตลาด {{price}} อยู่ {{percent}} คุณอาจขายได้ถูกกว่าที่คาดไว้มาก',
  },
  tax_fund_sale: {
    en: 'If you sell before meeting this fund’s holding conditions, you must repay the tax you saved, and may owe a surcharge and tax on the gain.',
    th: 'หากขายคืนก่อนครบเงื่อนไขการถือครอง คุณต้องคืนภาษีที่ได้รับลดหย่อน และอาจต้องชำระเงินเพิ่มและภาษีจากกำไร',
  },
} satisfies Area;
