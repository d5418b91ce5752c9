export const en = {
  bell: 'Inbox, {{unread}} unread',
  unread: 'New',
  markAll: 'Mark all as read',
  none: 'No notices yet',
  noneDetail: 'The owner gets the daily report here, and hears of refunds and reversals.',
  kinds: {
    refund: '{{staff}} refunded {{amount}}: {{subject}}',
    reversal: '{{staff}} reversed {{amount}}: {{subject}}',
    reversal_free: '{{staff}} reversed a wash: {{subject}}',
    phone_changed: '{{staff}} changed a phone number: {{subject}}',
    sms_low: 'Credit for texts is running out',
    daily_report:
      'Report for {{date}}: revenue {{revenue}}, washes {{washes}}, new members {{newMembers}}',
  },
};

export const zh: typeof en = {
  bell: '消息，{{unread}} 条未读',
  unread: '未读',
  markAll: '全部标为已读',
  none: '暂无消息',
  noneDetail: '店主会在这里收到经营日报，以及退款和撤销通知。',
  kinds: {
    refund: '{{staff}} 退款 {{amount}}：{{subject}}',
    reversal: '{{staff}} 撤销 {{amount}}：{{subject}}',
    reversal_free: '{{staff}} 撤销了一次洗车：{{subject}}',
    phone_changed: '{{staff}} 修改了手机号：{{subject}}',
    sms_low: '短信即将用完',
    daily_report: '{{date}} 日报：营收 {{revenue}}，洗车 {{washes}} 次，新增会员 {{newMembers}} 位',
  },
};
