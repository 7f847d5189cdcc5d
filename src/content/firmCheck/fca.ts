/** Source: https://www.fca.org.uk/consumers/fca-firm-checker */
export const FCA_HELPLINE_NUMBER = '0800 111 6768';

export const FCA_WARNING_LIST_URL =
  'https://www.fca.org.uk/consumers/warning-list-unauthorised-firms';
