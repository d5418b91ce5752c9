import { problemTexts, type ProblemCode } from '@carwash/core/problems';
import { refusals, type RefusalCode } from '@carwash/core/refusals';

const refusalTexts = Object.fromEntries(
  Object.entries(refusals).map(([code, [, message]]) => [code, message]),
) as Record<RefusalCode, string>;

export const en = {
  cannotCharge: 'Offline – cannot charge cards',
  failures: {
    ...refusalTexts,
    offline: 'Cannot reach the server. Check the connection',
    not_saved:
      'No connection, and this plate is not saved on this phone. Try again when connected.',
    no_answer: 'The server did not answer. Check the connection',
    unexpected: 'Something went wrong. Try again',
  },
  problems: problemTexts as Record<ProblemCode, string>,
};

export const zh: typeof en = {
  cannotCharge: '网络已断开，无法扣卡',
  failures: {
    offline: '连不上服务器，请检查网络',
    not_saved: '网络不可用，本机也没有保存这个车牌，请联网后重试。',
    no_answer: '服务器没有响应，请检查网络',
    unexpected: '出错了，请重试',

    invalid: '部分内容填写有误',
    signed_out: '请先登录',
    wrong_credentials: '邮箱或密码不正确',
    read_only: '试用已结束，开通前数据只能查看',
    no_permission: '没有权限',
    not_found: '未找到',
    too_large: '提交的内容过大',
    too_many: '尝试次数过多，请稍后再试',
    internal: '服务器出错了',
    unavailable: '服务器暂时无法访问数据库，请稍后再试',

    key_reused: '此请求编号已用于另一笔操作',
    card_refunded: '此卡已退卡',
    card_expired: '此卡已过期',
    card_used_up: '此卡次数已用完',
    service_not_covered: '此卡不适用于该服务',
    insufficient_balance: '余额不足',
    amount_changed: '金额已变动',
    repeat_charge: '10 分钟内已有一笔相同的收费',
    not_reversible: '此交易不能撤销',
    not_their_vehicle: '此卡属于另一位客户',
    not_top_up: '只能用储值类卡种为储值卡充值',
    balance_limit: '每张卡的本金和赠送金额各不能超过 ¥1,000,000',

    plate_taken: '本店已有车辆使用此车牌',
    reader_busy: '车牌识别正忙，请重试或手动输入',
    name_taken: '此名称已被使用',

    email_taken: '此邮箱已注册',
    bad_code: '此码不正确、已使用或已过期',
    already_in_shop: '此账号已加入一家门店',
    owner_fixed: '不能停用店主或减少其权限',
    shop_has_history: '已有交易的门店不能注销',
    no_email_service: '此服务器无法发送邮件，请向运营方索取重置码',

    already_sent: '此短信已发送或正在发送',
    not_resendable: '只有未撤销的扣卡记录可以重发短信',
    texts_off: '消费短信已关闭',
  },
  problems: {
    required: '必填',
    invalid: '填写有误',
    too_long: '最多 {{limit}} 个字符',
    too_short: '至少 {{limit}} 个字符',
    too_big: '不能大于 {{limit}}',
    too_small: '不能小于 {{limit}}',
    too_many_items: '最多 {{limit}} 项',
    too_few_items: '至少选择 {{limit}} 项',
    not_whole: '请输入整数',
    control_characters: '含有无法保存的字符',
    bad_email: '请输入邮箱地址，如 name@example.com',
    bad_date: '请输入有效的日期',
    bad_time: '请输入时间，如 08:30',
    bad_phone: '请输入由数字组成的电话号码',
    bad_plate: '车牌只能包含字母、数字和汉字',
    bad_picture: '无法读取此图片，请使用 JPEG、PNG 或 WebP',
    damaged_picture: '图片已损坏或不完整',
    heic_picture: '无法读取 HEIC 或 AVIF 图片，请使用 JPEG、PNG 或 WebP',
    bad_amount: '请输入金额（元），如 19.90',
    bad_host: '请输入地址，如 192.168.1.100',
    amount_negative: '金额不能为负数',
    amount_zero: '金额须大于零',
    amount_too_precise: '最多两位小数',
    amount_too_large: '不能超过 ¥1,000,000',
    not_applicable: '此处不适用',
    range_reversed: '结束日期早于开始日期',
    range_too_long: '最长 {{limit}} 年',
    too_many_bytes: '内容过长：最多 {{limit}} 字节（一个汉字占 3 字节）',
    in_the_past: '请选择将来的时间',
  },
};
