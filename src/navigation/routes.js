import {AnnotateScreen} from '../screens/Annotate/AnnotateScreen';
import {BackupScreen} from '../screens/Backup/BackupScreen';
import {BusinessProfileScreen} from '../screens/BusinessProfile/BusinessProfileScreen';
import {CameraScreen} from '../screens/Camera/CameraScreen';
import {ClientDetailScreen} from '../screens/ClientDetail/ClientDetailScreen';
import {ClientsScreen} from '../screens/Clients/ClientsScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {IssueEditorScreen} from '../screens/IssueEditor/IssueEditorScreen';
import {JobDetailScreen} from '../screens/JobDetail/JobDetailScreen';
import {LicencesScreen} from '../screens/Licences/LicencesScreen';
import {NewJobScreen} from '../screens/NewJob/NewJobScreen';
import {PhotoViewerScreen} from '../screens/PhotoViewer/PhotoViewerScreen';
import {PropertyDetailScreen} from '../screens/PropertyDetail/PropertyDetailScreen';
import {RoomDetailScreen} from '../screens/RoomDetail/RoomDetailScreen';
import {RoomLayoutScreen} from '../screens/RoomLayout/RoomLayoutScreen';
import {ReportHistoryScreen} from '../screens/ReportHistory/ReportHistoryScreen';
import {ReportPreviewScreen} from '../screens/ReportPreview/ReportPreviewScreen';
import {ReportViewerScreen} from '../screens/ReportViewer/ReportViewerScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {TemplateEditorScreen} from '../screens/TemplateEditor/TemplateEditorScreen';
import {TemplateRoomScreen} from '../screens/TemplateRoom/TemplateRoomScreen';
import {TemplatesScreen} from '../screens/Templates/TemplatesScreen';
import {UnlockScreen} from '../screens/Unlock/UnlockScreen';

/** The screens of the stack by route name. The first one is shown at launch. */
export const ROUTES = {
  Home: HomeScreen,
  Backup: BackupScreen,
  Annotate: AnnotateScreen,
  Camera: CameraScreen,
  JobDetail: JobDetailScreen,
  RoomDetail: RoomDetailScreen,
  IssueEditor: IssueEditorScreen,
  PhotoViewer: PhotoViewerScreen,
  NewJob: NewJobScreen,
  ReportHistory: ReportHistoryScreen,
  ReportPreview: ReportPreviewScreen,
  ReportViewer: ReportViewerScreen,
  Settings: SettingsScreen,
  Unlock: UnlockScreen,
  ClientDetail: ClientDetailScreen,
  Clients: ClientsScreen,
  PropertyDetail: PropertyDetailScreen,
  RoomLayout: RoomLayoutScreen,
  TemplateEditor: TemplateEditorScreen,
  TemplateRoom: TemplateRoomScreen,
  Templates: TemplatesScreen,
  BusinessProfile: BusinessProfileScreen,
  Licences: LicencesScreen,
};
