export interface ReportRepository {}
